import { randomUUID } from 'node:crypto';
import { createLogin } from '../../dev/seed/createLogin';
import { getPlace } from '../../dev/seed/getPlace';
import { seedListItems } from '../../dev/seed/seedListItems';
import { seedPost } from '../../dev/seed/seedPost';
import { seedTrip } from '../../dev/seed/seedTrip';
import { deleteUser } from '../../functions/src/accounts/deleteAccount';
import { setAvatar } from '../../functions/src/accounts/setAvatar';
import { issueSignInCode } from '../../functions/src/accounts/signInCodes';
import type { FunctionContext } from '../../functions/src/common/FunctionContext';
import { runDeletionJob } from '../../functions/src/deletion/runDeletionJob';
import { sweepDeletionJobs } from '../../functions/src/deletion/sweepDeletionJobs';
import { reportPost } from '../../functions/src/posts/reportPost';
import { readSharedTrip } from '../../functions/src/trips/readSharedTrip';
import { admin, createTestUser } from '../support/admin';
import { createTestUpload } from '../support/uploads';
import { createIsolatedContext, injectBucketOutage, offsetClock } from './testContexts';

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
async function createSeededAccount() {
  const context = createIsolatedContext();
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
  const trip = await seedTrip(context, uid, {
    events: [{ kind: 'update', text: 'Off we go', photoKey: photoKeys.event }],
  });
  await issueSignInCode(context, user.email, uid);
  return { context, user, uid, trip, photoKeys: Object.values(photoKeys) };
}

async function listUserDocumentPaths({ firestore }: FunctionContext) {
  const snapshots = await Promise.all(USER_COLLECTION_IDS.map((id) => firestore.collectionGroup(id).get()));
  return snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref.path));
}

function runAccountJob(context: FunctionContext, uid: string) {
  return runDeletionJob(context, { kind: 'account', targetId: uid });
}

/** Runs the job of the account, and then those that it creates for its trips, as the trigger does. */
async function runDeletionJobs(context: FunctionContext, uid: string) {
  await runAccountJob(context, uid);
  const tripJobs = await context.firestore.collection('deletionJobs').where('kind', '==', 'trip').get();
  for (const job of tripJobs.docs) await runDeletionJob(context, job.data());
}

async function createDeletedAccount() {
  const account = await createSeededAccount();
  await deleteUser(account.context, account.uid);
  return account;
}

describe('before the job has run', () => {
  test('the Auth user is deleted', async () => {
    const { uid } = await createDeletedAccount();

    await expect(admin.auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('the profile is deleted', async () => {
    const { context, uid } = await createDeletedAccount();

    expect(await listUserDocumentPaths(context)).not.toContain(`users/${uid}`);
  });

  test('the trip link is invalid', async () => {
    const { context, trip } = await createDeletedAccount();

    expect(await readSharedTrip(context, { token: trip.shareToken, cursor: null })).toBeNull();
  });
});

describe('the job', () => {
  test('removes every document', async () => {
    const { context, uid } = await createSeededAccount();
    expect(await listUserDocumentPaths(context)).toHaveLength(8);
    await deleteUser(context, uid);

    await runDeletionJobs(context, uid);

    expect(await listUserDocumentPaths(context)).toEqual([]);
  });

  test('removes every photo', async () => {
    const { context, uid, photoKeys } = await createDeletedAccount();

    await runDeletionJobs(context, uid);

    expect(await Promise.all(photoKeys.map(context.mediaBucket.hasObject))).toEqual(Array(4).fill(false));
  });

  test('removes the user’s report and keeps the other user’s post and profile', async () => {
    const { context, user, uid } = await createSeededAccount();
    const otherUser = await createLogin(context);
    const otherPost = await seedPost(context, otherUser, { placeId });
    await reportPost(context, { data: { postId: otherPost.id, reason: 'spam' }, caller: user });
    await deleteUser(context, uid);

    await runDeletionJobs(context, uid);

    expect(await listUserDocumentPaths(context)).toEqual([`users/${otherUser.uid}`, `posts/${otherPost.id}`]);
  });

  test('removes only this user from another user’s blocked list', async () => {
    const { context, uid } = await createDeletedAccount();
    await context.firestore.doc(`users/ben/blockedUsers/${uid}`).set({ id: uid, displayName: 'Aroha' });
    await context.firestore.doc('users/ben/blockedUsers/sam').set({ id: 'sam', displayName: 'Sam' });

    await runDeletionJobs(context, uid);

    expect(await listUserDocumentPaths(context)).toEqual(['users/ben/blockedUsers/sam']);
  });

  test('deletes the Auth user that the call failed to delete', async () => {
    const { context, uid } = await createSeededAccount();
    jest.spyOn(context.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth outage'));
    await expect(deleteUser(context, uid)).rejects.toThrow('Auth outage');

    await runAccountJob(context, uid);

    await expect(admin.auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });
});

describe('after the job has failed midway', () => {
  async function createPartlyPurgedAccount() {
    const account = await createDeletedAccount();
    await expect(runAccountJob(injectBucketOutage(account.context), account.uid)).rejects.toThrow(
      'Bucket outage',
    );
    return account;
  }

  test('the public posts are already deleted', async () => {
    const { context } = await createPartlyPurgedAccount();

    expect((await context.firestore.collection('posts').get()).size).toBe(0);
  });

  test('a retry completes the deletion', async () => {
    const { context, uid, photoKeys } = await createPartlyPurgedAccount();

    await runDeletionJobs(context, uid);

    expect(await listUserDocumentPaths(context)).toEqual([]);
    expect(await Promise.all(photoKeys.map(context.mediaBucket.hasObject))).not.toContain(true);
  });

  test('the sweep completes the deletion, also after a failed sweep', async () => {
    const { context, photoKeys } = await createPartlyPurgedAccount();

    await sweepDeletionJobs(offsetClock(injectBucketOutage(context), 60));
    await sweepDeletionJobs(offsetClock(context, 120));

    expect(await listUserDocumentPaths(context)).toEqual([]);
    expect(await Promise.all(photoKeys.map(context.mediaBucket.hasObject))).not.toContain(true);
  });
});

describe('the sweep', () => {
  test('waits for a call that was running during the deletion, and removes its post', async () => {
    const { context, user, uid } = await createDeletedAccount();
    await runDeletionJobs(context, uid);

    await sweepDeletionJobs(offsetClock(context, 1));
    await seedPost(context, user, { placeId });
    await sweepDeletionJobs(offsetClock(context, 61));

    expect(await listUserDocumentPaths(context)).toEqual([]);
  });

  test('deletes the completed jobs', async () => {
    const { context, uid } = await createDeletedAccount();
    await runDeletionJobs(context, uid);

    await sweepDeletionJobs(offsetClock(context, 61));

    expect((await context.firestore.collection('deletionJobs').get()).size).toBe(0);
  });
});
