import Constants from 'expo-constants';
import type { FirebaseOptions } from 'firebase/app';
import { Platform } from 'react-native';
import type { AppConfig } from './AppConfig';
import { parseReleaseVariables } from './releaseVariables';

interface ReleaseConfig {
  appConfig: AppConfig;
  firebaseOptions: FirebaseOptions;
  googleClientIds: { webClientId: string; iosClientId: string };
}

/** Reads the variables that app.config.ts embedded in the build. */
export function readReleaseConfig(): ReleaseConfig {
  const variables = parseReleaseVariables(Constants.expoConfig?.extra ?? {});
  const mapsApiKey =
    Platform.OS === 'ios' ? variables.GOOGLE_MAPS_IOS_API_KEY : variables.GOOGLE_MAPS_ANDROID_API_KEY;
  return {
    appConfig: {
      pagesBaseUrl: variables.PAGES_BASE_URL,
      mediaBaseUrl: variables.MEDIA_BASE_URL,
      contactEmail: variables.CONTACT_EMAIL,
      appVersion: Constants.expoConfig?.version ?? '',
      hasGoogleMapsKey: mapsApiKey !== '',
    },
    firebaseOptions: {
      apiKey: variables.FIREBASE_API_KEY,
      appId: variables.FIREBASE_APP_ID,
      projectId: variables.FIREBASE_PROJECT_ID,
    },
    googleClientIds: {
      webClientId: variables.GOOGLE_WEB_CLIENT_ID,
      iosClientId: variables.GOOGLE_IOS_CLIENT_ID,
    },
  };
}
