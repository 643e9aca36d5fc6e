import { createPlaceTarget } from '@fantail/domain';
import { randomUUID } from 'node:crypto';
import { getPlace } from '../../dev/seed/getPlace';
import { seedPost } from '../../dev/seed/seedPost';
import { getPostFeedQuery } from '../../src/services/posts/postFeeds';
import { admin, createTestUser, readCollection, readDocument } from '../support/admin';
import { invokeCallable } from '../support/callables';
import type { TestPhone } from '../support/createTestPhone';
import { stubResponse } from '../support/stubResponse';
import { createSyncedPhone, loadProfile } from '../support/syncedPhone';
import { waitUntil } from '../support/waitUntil';

function listUserKeys({ storage, device }: TestPhone, uid: string) {
  return [...storage.values.keys(), ...device.fileStore.bytesByPath.keys()].filter((key) =>
    key.includes(uid),
  );
}

async function createStoppedPhoneWithUnsentChange() {
  const user = await createTestUser();
  const phone = await createSyncedPhone(user);
  phone.setNetworkMode('offline');
  await phone.services.accounts.setDisplayName('Hemi');
  phone.services.lifecycle.dispose();
  phone.setNetworkMode('online');
  return { phone, uid: user.uid };
}

describe('a second phone that reconnects with unsent changes', () => {
  async function reconnectAfterDeletion() {
    const user = await createTestUser();
    const [firstPhone, secondPhone] = [await createSyncedPhone(user), await createSyncedPhone(user)];
    secondPhone.setNetworkMode('offline');
    await secondPhone.services.list.addItems([createPlaceTarget(getPlace('piha'))]);
    await secondPhone.services.accounts.setDisplayName('Hemi');
    await secondPhone.device.fileStore.writeText(`users/${user.uid}/avatar/photo.jpg`, 'photo');
    await secondPhone.services.accounts.setAvatar(`users/${user.uid}/avatar/photo.jpg`);

    await firstPhone.services.accounts.deleteAccount();
    secondPhone.setNetworkMode('online');
    return { secondPhone, uid: user.uid };
  }

  test('is signed out and cleared', async () => {
    const { secondPhone, uid } = await reconnectAfterDeletion();

    await waitUntil(() => expect(listUserKeys(secondPhone, uid)).toEqual([]));

    expect(secondPhone.services.session.store.getState().uid).toBeNull();
  });

  test('does not recreate the data on the server', async () => {
    const { secondPhone, uid } = await reconnectAfterDeletion();

    await waitUntil(() => expect(listUserKeys(secondPhone, uid)).toEqual([]));

    expect(await readDocument(`users/${uid}`)).toBeUndefined();
    expect(await readCollection(`users/${uid}/listItems`)).toEqual([]);
  });
});

test('clears a second phone whose app was closed at the time', async () => {
  const { phone, uid } = await createStoppedPhoneWithUnsentChange();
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

test('keeps the unsent changes of a disabled account that loses its session', async () => {
  const { phone, uid } = await createStoppedPhoneWithUnsentChange();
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
  expect([...phone.device.fileStore.bytesByPath.keys()].filter((path) => path.endsWith('.jpg'))).toEqual([]);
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
