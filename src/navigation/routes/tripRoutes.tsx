import { FollowTripScreen } from '../../screens/FollowTripScreen';
import { PastTripScreen } from '../../screens/PastTripScreen';
import { PastTripsScreen } from '../../screens/PastTripsScreen';
import { RenameTripScreen } from '../../screens/RenameTripScreen';
import { ShareUpdatePlaceScreen } from '../../screens/ShareUpdatePlaceScreen';
import { ShareUpdateScreen } from '../../screens/ShareUpdateScreen';
import { StartTripScreen } from '../../screens/StartTripScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../Stack';

export type TripRoutes = {
  StartTrip: undefined;
  RenameTrip: { tripId: string; title: string };
  ShareUpdate: { placeId?: string } | undefined;
  ShareUpdatePlace: undefined;
  PastTrips: undefined;
  PastTrip: { tripId: string };
  FollowTrip: { token: string };
};

export const tripScreens = (
  <>
    <Stack.Screen name="StartTrip" getComponent={() => StartTripScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="RenameTrip" getComponent={() => RenameTripScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="ShareUpdate" getComponent={() => ShareUpdateScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="ShareUpdatePlace" getComponent={() => ShareUpdatePlaceScreen} />
    <Stack.Screen name="PastTrips" getComponent={() => PastTripsScreen} />
    <Stack.Screen name="PastTrip" getComponent={() => PastTripScreen} />
    <Stack.Screen name="FollowTrip" getComponent={() => FollowTripScreen} />
  </>
);
