import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { RootStackParamList } from './types';

export function createLinkingOptions(pagesBaseUrl: string): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [createURL('/'), pagesBaseUrl],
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
