export type PostRoutes = {
  Contribute: { placeId: string; kind?: 'tip' | 'thing_to_do' | 'photo' | 'recommendation' };
  MyPosts: undefined;
  BlockedUsers: undefined;
};

export const postScreens = <></>;
