import { randomUUID } from 'node:crypto';
import type { TestLogin } from '../../dev/testLogins';
import { admin, createTestUser, readDocument } from '../support/admin';
import { createTestPhone } from '../support/createTestPhone';
import { createEmailAddress } from '../support/emailLinks';
import { restoreFetch, stubResponse } from '../support/stubResponse';
import { createSyncedPhone, loadProfile } from '../support/syncedPhone';
import { waitUntil } from '../support/waitUntil';

function createNewLogin(displayName: string): TestLogin {
  return { uid: randomUUID(), displayName, email: createEmailAddress(), role: 'traveller' };
}

describe('a first sign-in', () => {
  test('retries createProfile after the first call fails', async () => {
    const handleCall = stubResponse('/createProfile', 503, {});
    const phone = await createTestPhone();
    phone.selectLogin.mockResolvedValue(createNewLogin('Hemi Walker'));

    await phone.services.accounts.signInWithProvider(phone.services.identityProviders.google);
    await waitUntil(() => expect(handleCall).toHaveBeenCalled());
    restoreFetch();

    await waitUntil(async () =>
      expect(await loadProfile(phone)).toMatchObject({ displayName: 'Hemi Walker' }),
    );
  });

  test('does not delete the account when the platform denies the call', async () => {
    const handleCall = stubResponse('/createProfile', 403, {
      error: { status: 'PERMISSION_DENIED', message: 'The caller does not have permission' },
    });
    const phone = await createTestPhone();
    phone.selectLogin.mockResolvedValue(createNewLogin('Hemi Walker'));

    await phone.services.accounts.signInWithProvider(phone.services.identityProviders.google);
    await waitUntil(() => expect(handleCall.mock.calls.length).toBeGreaterThan(1));

    expect(await readDocument(`deletedAccounts/${phone.services.session.requireUid()}`)).toBeUndefined();
  });

  test('explains an exhausted e-mail quota', async () => {
    const { services } = await createTestPhone();
    stubResponse('accounts:sendOobCode', 400, {
      error: { message: 'QUOTA_EXCEEDED : Exceeded daily quota' },
    });

    await expect(services.accounts.sendEmailLink(createEmailAddress())).rejects.toThrow(
      'any more sign-in emails today',
    );
  });
});

test('refreshes the ID token when the stored role changes', async () => {
  const user = await createTestUser();
  const { auth } = (await createSyncedPhone(user)).services.firebase;

  await admin.auth.setCustomUserClaims(user.uid, { role: 'editor' });
  await admin.firestore.doc(`users/${user.uid}`).update({ role: 'editor' });

  await waitUntil(async () =>
    expect((await auth.currentUser?.getIdTokenResult())?.claims.role).toBe('editor'),
  );
});

test('queues only the latest of two offline name changes', async () => {
  const phone = await createSyncedPhone(await createTestUser());
  phone.setNetworkMode('offline');

  await phone.services.accounts.setDisplayName('Hemi');
  await phone.services.accounts.setDisplayName('Hēmi');

  expect(phone.services.writeQueues.store.getState().changes).toMatchObject([
    { description: 'Change your name to Hēmi' },
  ]);
});
