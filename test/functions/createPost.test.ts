import { randomUUID } from 'node:crypto';
import { createPost } from '../../functions/src/posts/createPost';
import { admin, createTestUser, readDocument } from '../support/admin';
import { createTestContext } from '../support/createTestContext';
import { callCreatePost, callDeletePost, createPostRequest } from '../support/postCalls';
import { createMediaKey, createTestUpload } from '../support/uploads';
import { offsetClock } from './testContexts';

const context = createTestContext();
let uid: string;

beforeEach(async () => {
  ({ uid } = await createTestUser({ displayName: 'Hēmi' }));
});

async function createPosts(postCount: number, postContext = context) {
  for (let index = 0; index < postCount; index++) await callCreatePost(uid, {}, postContext);
}

test('stores a visible post with its author’s name and the server’s time', async () => {
  const getNow = () => new Date('2027-01-02T03:04:05.000Z');

  const { id } = await callCreatePost(uid, {}, createTestContext({ getNow }));

  expect(await readDocument(`posts/${id}`)).toMatchObject({
    userId: uid,
    authorName: 'Hēmi',
    status: 'visible',
    reportCount: 0,
    createdAt: '2027-01-02T03:04:05.000Z',
  });
});

test.each([
  ['abusive', 'Total Dickhead'],
  ['invisible', '\u200b\u200b'],
])('replaces an %s display name', async (_description, displayName) => {
  await admin.firestore.doc(`users/${uid}`).update({ displayName });

  expect((await callCreatePost(uid)).authorName).toBe('Traveller');
});

test('returns the stored post for a repeated id', async () => {
  const post = await callCreatePost(uid);

  expect(await callCreatePost(uid, { id: post.id, text: 'Some other text' })).toEqual(post);
});

test('does not create a post whose deletion arrived first', async () => {
  const data = createPostRequest();
  await callDeletePost({ id: data.id, userId: uid });

  expect(await createPost(context, { data, caller: { uid, role: null } })).toEqual({ post: null });
  expect(await readDocument(`posts/${data.id}`)).toBeUndefined();
});

test('refuses a place that is not in the guide', async () => {
  await expect(callCreatePost(uid, { placeId: randomUUID() })).rejects.toThrow(
    'This place is no longer in the guide',
  );
});

test('refuses a suspended user', async () => {
  await admin.firestore.doc(`users/${uid}`).update({ isSuspended: true });

  await expect(callCreatePost(uid)).rejects.toThrow('Your account is suspended from the community');
});

test('refuses a user whose account deletion has started', async () => {
  await admin.firestore.doc(`deletedAccounts/${uid}`).set({});

  await expect(callCreatePost(uid)).rejects.toThrow('This account has been deleted');
});

test('refuses abusive text', async () => {
  await expect(callCreatePost(uid, { text: 'The ranger is a bitch' })).rejects.toThrow('reword “bitch”');
});

describe('photos', () => {
  test('refuses another user’s upload', async () => {
    const key = await createTestUpload(context, (await createTestUser()).uid);

    await expect(callCreatePost(uid, { photoKeys: [key] })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('refuses an upload that another post uses', async () => {
    const { photoKeys } = await callCreatePost(uid, { photoKeys: [await createTestUpload(context, uid)] });

    await expect(callCreatePost(uid, { photoKeys })).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('refuses a key that was never signed', async () => {
    await expect(callCreatePost(uid, { photoKeys: [createMediaKey()] })).rejects.toThrow(
      'didn’t finish uploading',
    );
  });

  test('refuses a signed key whose photo is not in the bucket', async () => {
    const key = await createTestUpload(context, uid);
    await context.mediaBucket.deleteObject(key);

    await expect(callCreatePost(uid, { photoKeys: [key] })).rejects.toThrow('didn’t finish uploading');
  });
});

describe('rate limit', () => {
  test('accepts exactly 20 of 25 concurrent posts', async () => {
    const results = await Promise.allSettled(Array.from({ length: 25 }, () => callCreatePost(uid)));

    const errorMessages = results
      .filter((result) => result.status === 'rejected')
      .map(({ reason }) => reason.message);
    expect(errorMessages).toEqual(Array(5).fill('Slow down — try again later'));
    expect((await admin.firestore.collection('posts').where('userId', '==', uid).get()).size).toBe(20);
  }, 180_000);

  test('does not count a repeated id twice', async () => {
    const { id } = await callCreatePost(uid);
    await callCreatePost(uid, { id });
    await createPosts(18);

    await expect(callCreatePost(uid)).resolves.toMatchObject({ status: 'visible' });
  });

  test('frees no slot when a post is deleted', async () => {
    await createPosts(19);
    await callDeletePost(await callCreatePost(uid));

    await expect(callCreatePost(uid)).rejects.toMatchObject({ code: 'resource-exhausted' });
  });

  test('frees each slot an hour after it was used', async () => {
    await createPosts(1, offsetClock(context, -61));
    await createPosts(19, offsetClock(context, -30));

    await expect(callCreatePost(uid)).resolves.toMatchObject({ status: 'visible' });
    await expect(callCreatePost(uid)).rejects.toThrow('Slow down');
  });
});
