import { createPlaceTarget } from '@fantail/domain';
import { randomUUID } from 'node:crypto';
import { getPlace } from '../../dev/seed/getPlace';
import { seedPost } from '../../dev/seed/seedPost';
import type { TestLogin } from '../../dev/testLogins';
import { getProfileQuery } from '../../src/services/accounts/profileQuery';
import { getPostFeedQuery } from '../../src/services/posts/postFeeds';
import { admin, createTestUser, readCollection, readDocument } from '../support/admin';
import { invokeCallable } from '../support/callables';
import { createTestPhone, type TestPhone } from '../support/createTestPhone';
import { createEmailAddress } from '../support/emailLinks';
import { restoreFetch, stubResponse } from '../support/stubResponse';
import { waitUntil } from '../support/waitUntil';

function createNewLogin(displayName: string): TestLogin {
  return { uid: randomUUID(), displayName, email: createEmailAddress(), role: 'traveller' };
}

function loadProfile({ services }: TestPhone) {
  return services.queryStore.loadValue(getProfileQuery(services.session.requireUid()));
}

async function createSyncedPhone(user: TestLogin) {
  const phone = await createTestPhone({ user });
  await waitUntil(async () => expect(await loadProfile(phone)).not.toBeNull());
  return phone;
}

function listUserKeys({ storage, device }: TestPhone, uid: string) {
  return [...storage.values.keys(), ...device.fileStore.bytesByPath.keys()].filter((key) =>
    key.includes(uid),
  );
}

describe('a first sign-in', () => {
  test('creates the profile by itself after the first call fails', async () => {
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

describe('deletion', () => {
  test('is not undone by a second phone’s queue, and clears that phone', async () => {
    const user = await createTestUser();
    const [firstPhone, secondPhone] = [await createSyncedPhone(user), await createSyncedPhone(user)];
    secondPhone.setNetworkMode('offline');
    await secondPhone.services.list.addItems([createPlaceTarget(getPlace('piha'))]);
    await secondPhone.services.accounts.setDisplayName('Hemi');
    await secondPhone.device.fileStore.writeText(`users/${user.uid}/avatar/photo.jpg`, 'photo');
    await secondPhone.services.accounts.setAvatar(`users/${user.uid}/avatar/photo.jpg`);

    await firstPhone.services.accounts.deleteAccount();
    secondPhone.setNetworkMode('online');

    await waitUntil(() => expect(listUserKeys(secondPhone, user.uid)).toEqual([]));
    expect(secondPhone.services.session.store.getState().uid).toBeNull();
    expect(await readDocument(`users/${user.uid}`)).toBeUndefined();
    expect(await readCollection(`users/${user.uid}/listItems`)).toEqual([]);
  });

  async function createPhoneWithUnsentChange() {
    const user = await createTestUser();
    const phone = await createSyncedPhone(user);
    phone.setNetworkMode('offline');
    await phone.services.accounts.setDisplayName('Hemi');
    phone.services.lifecycle.dispose();
    phone.setNetworkMode('online');
    return { phone, uid: user.uid };
  }

  test('clears a second phone whose app was closed at the time', async () => {
    const { phone, uid } = await createPhoneWithUnsentChange();
    await invokeCallable(
      'deleteAccount',
      { idToken: String(await phone.services.firebase.auth.currentUser?.getIdToken()) },
      { uid },
    );

    await phone.restartServices();

    await waitUntil(() => expect(listUserKeys(phone, uid)).toEqual([]));
  });

  test('clears a signed-out second phone that reconnects after an offline launch', async () => {
    const user = await createTestUser();
    const [firstPhone, secondPhone] = [await createSyncedPhone(user), await createSyncedPhone(user)];
    await secondPhone.services.session.signOut();
    await firstPhone.services.accounts.deleteAccount();
    secondPhone.setNetworkMode('offline');
    await secondPhone.restartServices();

    secondPhone.setNetworkMode('online');

    await waitUntil(() => expect(listUserKeys(secondPhone, user.uid)).toEqual([]));
  });

  test('removes the file of a data export', async () => {
    const phone = await createSyncedPhone(await createTestUser());

    await phone.services.accounts.deleteAccount();

    expect(phone.device.system.deleteSharedFile).toHaveBeenCalled();
  });

  test('is not assumed when a disabled account loses its session', async () => {
    const { phone, uid } = await createPhoneWithUnsentChange();
    const handleCall = stubResponse('/getAccountStatus', 200, { result: { isDeleted: false } });
    await admin.auth.updateUser(uid, { disabled: true });

    await phone.restartServices();
    await waitUntil(() => expect(handleCall).toHaveBeenCalled());

    expect(await phone.services.accounts.queue.loadEntries(uid)).toHaveLength(1);
  });

  test('removes the user’s post and photo from the device’s shared caches', async () => {
    const user = await createTestUser();
    const phone = await createSyncedPhone(user);
    const { accounts, photoCache, queryStore } = phone.services;
    const { placeId } = await seedPost(admin, user, { placeId: randomUUID() });
    await queryStore.refreshValue(getPostFeedQuery(phone.services, { status: 'visible', placeId }));
    await phone.device.fileStore.writeBytes(
      `users/${user.uid}/photo.jpg`,
      Uint8Array.of(0xff, 0xd8, 0xff, 0xd9),
    );
    await accounts.setAvatar(`users/${user.uid}/photo.jpg`);
    await phone.waitUntilSynced();
    await photoCache.loadPhoto(
      String((await loadProfile(phone))?.avatarUrl),
      'card',
      new AbortController().signal,
    );

    await accounts.deleteAccount();

    expect(JSON.stringify([...phone.storage.values])).not.toContain(user.uid);
    expect([...phone.device.fileStore.bytesByPath.keys()].filter((path) => path.endsWith('.jpg'))).toEqual(
      [],
    );
  });

  test('keeps another account’s unsent changes on the same phone', async () => {
    const phone = await createSyncedPhone(await createTestUser());
    phone.setNetworkMode('offline');
    await phone.services.accounts.setDisplayName('Hemi');
    await phone.services.session.signOut();
    phone.setNetworkMode('online');
    await phone.signIn(await createTestUser());

    await phone.services.accounts.deleteAccount();

    expect(phone.services.writeQueues.store.getState().changes).toHaveLength(1);
  });

  test('removes at the next launch the files that it could not remove', async () => {
    const user = await createTestUser();
    const phone = await createSyncedPhone(user);
    await phone.device.fileStore.writeText(`users/${user.uid}/export.json`, '{}');
    jest
      .spyOn(phone.device.fileStore, 'deleteDirectory')
      .mockRejectedValueOnce(new Error('The directory is busy'));
    await phone.services.accounts.deleteAccount();

    await phone.restartServices();

    await waitUntil(() => expect(listUserKeys(phone, user.uid)).toEqual([]));
  });
});
