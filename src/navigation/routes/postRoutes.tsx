import type { DisplayedPost, Post, PostKind } from '@fantail/domain';
import { BlockedUsersScreen } from '../../screens/BlockedUsersScreen';
import { CommunityPostsScreen } from '../../screens/CommunityPostsScreen';
import { ContributeScreen } from '../../screens/ContributeScreen';
import { EditPostScreen } from '../../screens/EditPostScreen';
import { MyPostsScreen } from '../../screens/MyPostsScreen';
import { ReportPostScreen } from '../../screens/ReportPostScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../Stack';

export type PostRoutes = {
  Contribute: { placeId: string; kind?: PostKind };
  EditPost: { post: DisplayedPost };
  ReportPost: { post: Post };
  /** Without `placeId`, it lists the posts about every place. */
  CommunityPosts: { placeId?: string };
  MyPosts: undefined;
  BlockedUsers: undefined;
};

export const postScreens = (
  <>
    <Stack.Group screenOptions={FORM_SCREEN_OPTIONS}>
      <Stack.Screen
        name="Contribute"
        getComponent={() => ContributeScreen}
        getId={({ params }) => params.placeId}
      />
      <Stack.Screen name="EditPost" getComponent={() => EditPostScreen} />
      <Stack.Screen name="ReportPost" getComponent={() => ReportPostScreen} />
    </Stack.Group>
    <Stack.Screen
      name="CommunityPosts"
      getComponent={() => CommunityPostsScreen}
      getId={({ params }) => params.placeId}
    />
    <Stack.Screen name="MyPosts" getComponent={() => MyPostsScreen} />
    <Stack.Screen name="BlockedUsers" getComponent={() => BlockedUsersScreen} />
  </>
);
