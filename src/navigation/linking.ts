import type { LinkingOptions } from '@react-navigation/native';
import { createURL, getInitialURL } from 'expo-linking';
import type { RootStackParamList } from './types';

export function createLinkingOptions(pagesBaseUrl: string): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [createURL('/'), pagesBaseUrl],
    // The default drops the launch link when the native call takes over 150 ms, as it can on a slow phone.
    getInitialURL,
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: { Home: '', Map: 'map', MyList: 'list', Trip: 'trip', Profile: 'profile' } },
        PlaceDetail: 'places/:placeId',
        FindMyCar: 'car',
        Downloads: 'downloads',
        FollowTrip: 't/:token',
        SignInLink: 'sign-in',
      },
    },
  };
}
