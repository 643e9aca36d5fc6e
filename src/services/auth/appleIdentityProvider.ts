import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { OAuthProvider } from 'firebase/auth';
import { RejectionError } from '../errors';
import { hasNativeErrorCode } from './hasNativeErrorCode';
import { APPLE_PROVIDER_ID, type IdentityProvider, type ProviderIdentity } from './IdentityProvider';

async function requestAuthorization(): Promise<ProviderIdentity> {
  // Firebase compares the token's nonce with the SHA-256 digest of rawNonce.
  const rawNonce = randomUUID();
  const { identityToken, authorizationCode, fullName } = await signInAsync({
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
  });
  if (!identityToken) throw new TypeError('Sign in with Apple returned no identityToken');
  return {
    credential: new OAuthProvider(APPLE_PROVIDER_ID).credential({ idToken: identityToken, rawNonce }),
    displayName: [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ') || null,
    authorizationCode,
  };
}

export const appleIdentityProvider: IdentityProvider = {
  async requestIdentity() {
    try {
      return await requestAuthorization();
    } catch (error) {
      if (hasNativeErrorCode(error, 'ERR_REQUEST_CANCELED')) return null;
      if (hasNativeErrorCode(error, 'ERR_REQUEST_UNKNOWN'))
        throw new RejectionError(
          'Apple couldn’t sign you in. Check your Apple Account in Settings, or use email.',
        );
      throw error;
    }
  },
};
