import type { AuthCredential } from 'firebase/auth';

export const APPLE_PROVIDER_ID = 'apple.com';

export interface ProviderIdentity {
  credential: AuthCredential;
  /** Apple provides the name only on the first authorization. */
  displayName: string | null;
  /** Apple's single-use authorization code, which token revocation requires. */
  authorizationCode: string | null;
}

export interface IdentityProvider {
  /** Opens the provider's sign-in interface. Resolves with null when the user cancels. */
  requestIdentity(): Promise<ProviderIdentity | null>;
}

export interface IdentityProviders {
  /** Null on Android, where Sign in with Apple has no native implementation. */
  apple: IdentityProvider | null;
  google: IdentityProvider;
}
