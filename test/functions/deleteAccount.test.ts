import { error as logError } from 'firebase-functions/logger';
import { seedListItems } from '../../dev/seed/seedListItems';
import { seedTrip } from '../../dev/seed/seedTrip';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { admin, createTestUser, readCollection } from '../support/admin';
import { createTestCaller, invokeCallable } from '../support/callables';
import { createTestContext } from '../support/createTestContext';
import { stubResponse } from '../support/stubResponse';
import { waitUntil } from '../support/waitUntil';

jest.mock('firebase-functions/logger');

describe('with an Apple authorization', () => {
  async function deleteAppleAccount() {
    const user = await createTestUser();
    const appleAuthorization = { code: 'apple-code', idToken: 'id-token' };
    await deleteAccount(createTestContext(), { data: { uid: user.uid, appleAuthorization }, caller: user });
    return user.uid;
  }

  test('revokes the token', async () => {
    const handleRevocation = stubResponse('/v2/accounts:revokeToken?key=demo-api-key', 200, {});

    await deleteAppleAccount();

    expect(handleRevocation.mock.lastCall?.[0]).toMatchObject({
      headers: { 'X-Ios-Bundle-Identifier': 'nz.fantail.app.dev' },
      body: '{"providerId":"apple.com","tokenType":"CODE","token":"apple-code","idToken":"id-token"}',
    });
  });

  test('logs a failed revocation and deletes the account', async () => {
    stubResponse('accounts:revokeToken', 400, { error: { message: 'INVALID_IDP_RESPONSE' } });

    const uid = await deleteAppleAccount();

    await expect(admin.auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    expect(logError).toHaveBeenLastCalledWith(
      expect.stringContaining('revocation failed'),
      expect.any(Error),
    );
  });
});

describe('the deleteAccount callable', () => {
  test('starts the triggers that purge the list and the trip events', async () => {
    const caller = await createTestCaller();
    await seedListItems(admin, caller.uid, ['piha']);
    const trip = await seedTrip(admin, caller.uid, { events: [{ slug: 'piha' }] });

    await invokeCallable('deleteAccount', caller, { uid: caller.uid });

    await waitUntil(async () => {
      expect(await readCollection(`users/${caller.uid}/listItems`)).toEqual([]);
      expect(await readCollection(`trips/${trip.id}/events`)).toEqual([]);
    });
  });

  test('can be repeated after it succeeded', async () => {
    const caller = await createTestCaller();
    await invokeCallable('deleteAccount', caller, { uid: caller.uid });

    expect(await invokeCallable('deleteAccount', caller, { uid: caller.uid })).toEqual({});
  });

  test('stops the remaining ID token from recreating the profile', async () => {
    const caller = await createTestCaller();

    await invokeCallable('deleteAccount', caller, { uid: caller.uid });

    await expect(invokeCallable('createProfile', caller, { providerName: null })).rejects.toThrow(
      'This account has been deleted',
    );
  });

  test('refuses a signed-out caller', async () => {
    const { uid } = await createTestUser();

    await expect(invokeCallable('deleteAccount', null, { uid })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('refuses another user’s uid, also from an editor', async () => {
    const { uid } = await createTestUser();
    const editor = await createTestCaller({ role: 'editor' });

    await expect(invokeCallable('deleteAccount', editor, { uid })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('refuses an incomplete Apple authorization', async () => {
    const caller = await createTestCaller();

    const call = invokeCallable('deleteAccount', caller, {
      uid: caller.uid,
      appleAuthorization: { code: '' },
    });

    await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});
