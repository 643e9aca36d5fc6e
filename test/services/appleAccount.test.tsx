import { randomUUID } from 'node:crypto';
import { createFakeCredential } from '../../dev/fakes/createFakeIdentityProviders';
import type { TestLogin } from '../../dev/testLogins';
import { createTestUser, readDocument } from '../support/admin';
import { createTestPhone } from '../support/createTestPhone';
import { createEmailAddress } from '../support/emailLinks';
import { stubResponse } from '../support/stubResponse';
import { waitUntil } from '../support/waitUntil';

function createAppleIdentity(login: TestLogin, displayName: string | null = null) {
  return {
    credential: createFakeCredential(login, 'apple.com'),
    displayName,
    authorizationCode: 'apple-code',
  };
}

test('keeps the name that Apple provides once, across a failed attempt and a restart', async () => {
  const login: TestLogin = {
    uid: randomUUID(),
    displayName: '',
    email: createEmailAddress(),
    role: 'traveller',
  };
  const requestIdentity = jest
    .fn()
    .mockResolvedValueOnce(createAppleIdentity(login, 'Hemi Walker'))
    .mockResolvedValue(createAppleIdentity(login));
  const phone = await createTestPhone({ networkMode: 'unreachable' });

  await expect(phone.services.accounts.signInWithProvider({ requestIdentity })).rejects.toThrow(
    'network-request-failed',
  );
  phone.setNetworkMode('online');
  await phone.restartServices();
  await phone.services.accounts.signInWithProvider({ requestIdentity });

  await waitUntil(async () =>
    expect(await readDocument(`users/${phone.services.session.requireUid()}`)).toMatchObject({
      displayName: 'Hemi Walker',
    }),
  );
});

describe('deletion of an Apple account', () => {
  async function createApplePhone() {
    const user = await createTestUser();
    const { services } = await createTestPhone();
    const requestIdentity = jest.fn().mockResolvedValue(createAppleIdentity(user));
    services.identityProviders.apple = { requestIdentity };
    await services.accounts.signInWithProvider({ requestIdentity });
    await waitUntil(() => services.session.requireUid());
    return { accounts: services.accounts, requestIdentity, uid: user.uid };
  }

  test('sends a new authorization code for revocation', async () => {
    const { accounts } = await createApplePhone();
    const handleCall = stubResponse('/deleteAccount', 200, { result: {} });

    await accounts.deleteAccount();

    expect(JSON.parse(String(handleCall.mock.lastCall?.[0]?.body)).data.appleAuthorization).toEqual({
      code: 'apple-code',
      idToken: expect.any(String),
    });
  });

  test('continues when Apple fails', async () => {
    const { accounts, requestIdentity, uid } = await createApplePhone();
    requestIdentity.mockRejectedValue(new Error('The authorization attempt failed'));

    await accounts.deleteAccount();

    expect(await readDocument(`users/${uid}`)).toBeUndefined();
  });

  test('stops when the user cancels Apple’s sheet', async () => {
    const { accounts, requestIdentity, uid } = await createApplePhone();
    requestIdentity.mockResolvedValue(null);

    await expect(accounts.deleteAccount()).rejects.toThrow('Nothing has been deleted');

    expect(await readDocument(`users/${uid}`)).toBeDefined();
  });
});
