import { error as logError } from 'firebase-functions/logger';
import { randomUUID } from 'node:crypto';
import { getEmulatorAdmin } from '../../dev/seed/emulatorAdmin';
import { getPlace } from '../../dev/seed/getPlace';
import { seedListItems } from '../../dev/seed/seedListItems';
import { seedPost } from '../../dev/seed/seedPost';
import { seedTrip } from '../../dev/seed/seedTrip';
import { deleteAccount, deleteUser, sweepDeletedAccounts } from '../../functions/src/accounts/deleteAccount';
import { ensureUserProfile } from '../../functions/src/accounts/ensureUserProfile';
import { setAvatar } from '../../functions/src/accounts/setAvatar';
import { issueSignInCode } from '../../functions/src/accounts/signInCodes';
import type { FunctionContext } from '../../functions/src/common/FunctionContext';
import { reportPost } from '../../functions/src/posts/reportPost';
import { admin, createIsolatedProjectId, createTestUser } from '../support/admin';
import { createTestCaller, invokeCallable } from '../support/callables';
import { createTestContext } from '../support/createTestContext';
import { stubResponse } from '../support/stubResponse';
import { createTestUpload } from '../support/uploads';

jest.mock('firebase-functions/logger');

const USER_COLLECTION_IDS = [
  'users',
  'listItems',
  'blockedUsers',
  'posts',
  'reports',
  'trips',
  'events',
  'signInCodes',
];
const placeId = getPlace('piha').id;

/** Creates a user who has one of everything, in a database that holds nothing else. */
async function createFilledAccount() {
  const context = createTestContext({ firestore: getEmulatorAdmin(createIsolatedProjectId()).firestore });
  const user = await createTestUser();
  const { uid } = user;
  const uploadPhoto = () => createTestUpload(context, uid);
  const photoKeys = {
    avatar: await uploadPhoto(),
    post: await uploadPhoto(),
    event: await uploadPhoto(),
    unattached: await uploadPhoto(),
  };
  await setAvatar(context, { data: { photoKey: photoKeys.avatar, revision: 1 }, caller: user });
  await seedListItems(context, uid, ['piha']);
  await context.firestore.doc(`users/${uid}/blockedUsers/${randomUUID()}`).set({ displayName: 'Ben' });
  const post = await seedPost(context, user, { placeId, kind: 'photo', photoKeys: [photoKeys.post] });
  await context.firestore.doc(`posts/${post.id}/reports/ben`).set({ reporterId: 'ben' });
  await seedTrip(context, uid, {
    events: [{ kind: 'update', text: 'Off we go', photoKey: photoKeys.event }],
  });
  await issueSignInCode(context, user.email, uid);
  return { context, user, uid, photoKeys: Object.values(photoKeys) };
}

async function listUserDocumentPaths({ firestore }: FunctionContext) {
  const snapshots = await Promise.all(USER_COLLECTION_IDS.map((id) => firestore.collectionGroup(id).get()));
  return snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref.path));
}

async function hasAuthUser(uid: string) {
  return (await admin.auth.getUsers([{ uid }])).users.length > 0;
}

function breakMediaBucket(context: FunctionContext): FunctionContext {
  return {
    ...context,
    mediaBucket: {
      ...context.mediaBucket,
      deleteObject: () => Promise.reject(new Error('The bucket is down')),
    },
  };
}

function advanceClock(context: FunctionContext, minutes: number): FunctionContext {
  return { ...context, getNow: () => new Date(Date.now() + minutes * 60_000) };
}

test('removes the Auth user, every document and every photo', async () => {
  const { context, uid, photoKeys } = await createFilledAccount();
  expect(await listUserDocumentPaths(context)).toHaveLength(8);

  await deleteUser(context, uid);

  expect(await listUserDocumentPaths(context)).toEqual([]);
  expect(await Promise.all(photoKeys.map((key) => context.mediaBucket.hasObject(key)))).toEqual([
    false,
    false,
    false,
    false,
  ]);
  expect(await hasAuthUser(uid)).toBe(false);
});

test('removes the user’s report and keeps the other user’s post and profile', async () => {
  const { context, user, uid } = await createFilledAccount();
  const otherUser = await createTestUser();
  await ensureUserProfile(context, otherUser.uid);
  const otherPost = await seedPost(context, otherUser, { placeId });
  await reportPost(context, { data: { postId: otherPost.id, reason: 'spam' }, caller: user });

  await deleteUser(context, uid);

  expect(await listUserDocumentPaths(context)).toEqual([`users/${otherUser.uid}`, `posts/${otherPost.id}`]);
});

describe('after a failure midway', () => {
  async function createPartlyDeletedAccount() {
    const account = await createFilledAccount();
    await expect(deleteUser(breakMediaBucket(account.context), account.uid)).rejects.toThrow(
      'The bucket is down',
    );
    return account;
  }

  test('the tombstone exists and the user can still authenticate', async () => {
    const { context, uid } = await createPartlyDeletedAccount();

    expect((await context.firestore.doc(`deletedAccounts/${uid}`).get()).exists).toBe(true);
    expect(await hasAuthUser(uid)).toBe(true);
  });

  test('a repeated call completes the deletion', async () => {
    const { context, user, uid, photoKeys } = await createPartlyDeletedAccount();

    await deleteAccount(context, { data: { uid, appleAuthorization: null }, caller: user });

    expect(await listUserDocumentPaths(context)).toEqual([]);
    expect(await Promise.all(photoKeys.map((key) => context.mediaBucket.hasObject(key)))).not.toContain(true);
  });

  test('the sweep completes the deletion, also after a failed sweep', async () => {
    const { context, uid } = await createPartlyDeletedAccount();

    await sweepDeletedAccounts(advanceClock(breakMediaBucket(context), 60));
    await sweepDeletedAccounts(advanceClock(context, 120));

    expect(await listUserDocumentPaths(context)).toEqual([]);
    expect(await hasAuthUser(uid)).toBe(false);
  });
});

test('the sweep waits for a call that was running during the deletion, and removes its post', async () => {
  const { context, user, uid } = await createFilledAccount();
  await deleteUser(context, uid);

  await sweepDeletedAccounts(advanceClock(context, 1));
  await seedPost(context, user, { placeId });
  await sweepDeletedAccounts(advanceClock(context, 61));

  expect(await listUserDocumentPaths(context)).toEqual([]);
});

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

    expect(await hasAuthUser(uid)).toBe(false);
    expect(logError).toHaveBeenLastCalledWith(
      expect.stringContaining('revocation failed'),
      expect.any(Error),
    );
  });
});

describe('the deleteAccount callable', () => {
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
