import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { TurboModuleRegistry } from 'react-native';
import { getErrorMessage } from '../errors';
import { appleIdentityProvider } from './appleIdentityProvider';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'raw-nonce',
  digestStringAsync: async (algorithm: string, text: string) => `${algorithm}(${text})`,
}));

describe('Apple', () => {
  const APPLE_CREDENTIAL = {
    identityToken: 'apple-token',
    authorizationCode: 'apple-code',
    fullName: { givenName: 'Aroha', familyName: 'Ngata' },
  };
  const requestAuthorization = jest.mocked(signInAsync);

  beforeEach(() => requestAuthorization.mockResolvedValue(APPLE_CREDENTIAL));

  test('gives Apple the digest of the nonce and Firebase the raw nonce', async () => {
    const identity = await appleIdentityProvider.requestIdentity();

    expect(requestAuthorization).toHaveBeenLastCalledWith({
      nonce: 'SHA-256(raw-nonce)',
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    expect(identity?.credential.toJSON()).toMatchObject({
      providerId: 'apple.com',
      idToken: 'apple-token',
      nonce: 'raw-nonce',
    });
  });

  test.each([
    [{ givenName: 'Aroha', familyName: 'Ngata' }, 'Aroha Ngata'],
    [{ givenName: null, familyName: null }, null],
    [null, null],
  ])('returns the authorization code and converts the name %j', async (fullName, displayName) => {
    requestAuthorization.mockResolvedValue({ ...APPLE_CREDENTIAL, fullName });

    expect(await appleIdentityProvider.requestIdentity()).toMatchObject({
      displayName,
      authorizationCode: 'apple-code',
    });
  });

  test('resolves with null when the user cancels', async () => {
    requestAuthorization.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

    expect(await appleIdentityProvider.requestIdentity()).toBeNull();
  });

  test('explains a phone without an Apple Account', async () => {
    requestAuthorization.mockRejectedValue({ code: 'ERR_REQUEST_UNKNOWN' });

    await expect(appleIdentityProvider.requestIdentity()).rejects.toThrow('Check your Apple Account');
  });
});

describe('Google', () => {
  const CLIENT_IDS = { webClientId: 'web-client', iosClientId: 'ios-client' };
  const nativeModule = {
    getConstants: () => ({
      SIGN_IN_CANCELLED: '12501',
      IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
      PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE',
    }),
    configure: jest.fn(),
    playServicesAvailable: jest.fn(async () => true),
    signOut: jest.fn(),
    signIn: jest.fn(),
  };

  // The library looks up its native module on import, so it is loaded after the registry is stubbed.
  function requestIdentity() {
    const getModule = jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce(nativeModule);
    const { createGoogleIdentityProvider } = jest.requireActual('./createGoogleIdentityProvider');
    getModule.mockRestore();
    return createGoogleIdentityProvider(CLIENT_IDS).requestIdentity();
  }

  beforeEach(() => {
    nativeModule.signOut.mockClear();
    nativeModule.signIn.mockReset().mockResolvedValue({ idToken: 'google-token', user: { name: 'Aroha' } });
  });

  test('converts the ID token of the configured client to a Firebase credential', async () => {
    const identity = await requestIdentity();

    expect(nativeModule.configure).toHaveBeenLastCalledWith(CLIENT_IDS);
    expect(identity).toMatchObject({
      credential: { providerId: 'google.com', idToken: 'google-token' },
      displayName: 'Aroha',
    });
  });

  test('clears the previous account before it opens the chooser', async () => {
    await requestIdentity();

    expect(nativeModule.signOut.mock.invocationCallOrder[0]).toBeLessThan(
      Number(nativeModule.signIn.mock.invocationCallOrder[0]),
    );
  });

  test.each(['12501', 'ASYNC_OP_IN_PROGRESS'])('resolves with null for the code %s', async (code) => {
    nativeModule.signIn.mockRejectedValue({ code });

    expect(await requestIdentity()).toBeNull();
  });

  test.each([
    ['PLAY_SERVICES_NOT_AVAILABLE', 'Google sign-in needs Google Play services'],
    ['7', 'Check your signal'],
    ['10', 'Something went wrong'],
  ])('explains the code %s', async (code, expectedMessage) => {
    nativeModule.signIn.mockRejectedValue({ code });

    expect(await requestIdentity().catch(getErrorMessage)).toContain(expectedMessage);
  });

  test('rejects when Google returns no ID token', async () => {
    nativeModule.signIn.mockResolvedValue({ idToken: null, user: { name: 'Aroha' } });

    await expect(requestIdentity()).rejects.toThrow('no idToken');
  });
});
