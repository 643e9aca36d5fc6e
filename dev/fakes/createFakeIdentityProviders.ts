import { OAuthProvider, type AuthCredential } from 'firebase/auth';
import type { IdentityProvider } from '../../src/services/auth/IdentityProvider';
import type { TestLogin } from '../testLogins';

type ProviderId = 'apple.com' | 'google.com';

/** Resolves with the login that the user picks, or with null when they cancel. */
type LoginSelector = () => Promise<TestLogin | null>;

/** The Auth emulator accepts unsigned JSON claims in place of a provider's ID token. */
export function createFakeCredential(
  login: TestLogin,
  providerId: ProviderId = 'google.com',
): AuthCredential {
  const claims = { sub: login.uid, name: login.displayName, email: login.email, email_verified: true };
  return new OAuthProvider(providerId).credential({ idToken: JSON.stringify(claims) });
}

export function createFakeIdentityProviders(
  selectLogin: LoginSelector,
): Record<'apple' | 'google', IdentityProvider> {
  function createProvider(providerId: ProviderId): IdentityProvider {
    return {
      async requestIdentity() {
        const login = await selectLogin();
        if (!login) return null;
        return {
          credential: createFakeCredential(login, providerId),
          displayName: login.displayName,
          authorizationCode: null,
        };
      },
    };
  }

  return { apple: createProvider('apple.com'), google: createProvider('google.com') };
}
