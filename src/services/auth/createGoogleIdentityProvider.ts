import { GoogleSignin, statusCodes } from '@react-native-google-signin/google-signin';
import { GoogleAuthProvider } from 'firebase/auth';
import { NetworkError, RejectionError } from '../errors';
import { hasNativeErrorCode } from './hasNativeErrorCode';
import type { IdentityProvider, ProviderIdentity } from './IdentityProvider';

/** Android's CommonStatusCodes.NETWORK_ERROR, which the library passes on as a string. */
const ANDROID_NETWORK_ERROR_CODE = '7';

interface GoogleClientIds {
  webClientId: string;
  iosClientId?: string;
}

async function requestAuthorization(clientIds: GoogleClientIds): Promise<ProviderIdentity | null> {
  GoogleSignin.configure(clientIds);
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  // Without a sign-out, Android reuses the previous account and shows no account chooser.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  const { idToken, user } = response.data;
  if (!idToken) throw new TypeError(`Google returned no idToken for webClientId "${clientIds.webClientId}"`);
  return {
    credential: GoogleAuthProvider.credential(idToken),
    displayName: user.name,
    authorizationCode: null,
  };
}

/** The native module is absent from Expo Go, so only the production entry point may import this file. */
export function createGoogleIdentityProvider(clientIds: GoogleClientIds): IdentityProvider {
  return {
    async requestIdentity() {
      try {
        return await requestAuthorization(clientIds);
      } catch (error) {
        if (hasNativeErrorCode(error, statusCodes.IN_PROGRESS)) return null;
        if (hasNativeErrorCode(error, statusCodes.PLAY_SERVICES_NOT_AVAILABLE))
          throw new RejectionError(
            'Google sign-in needs Google Play services. Use your email address instead.',
          );
        if (hasNativeErrorCode(error, ANDROID_NETWORK_ERROR_CODE))
          throw new NetworkError('Google sign-in failed with NETWORK_ERROR');
        throw error;
      }
    },
  };
}
