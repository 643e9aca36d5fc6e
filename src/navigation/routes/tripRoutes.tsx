export type TripRoutes = { ShareUpdate: { placeId?: string } | undefined };

export const tripScreens = <></>;
