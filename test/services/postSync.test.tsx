import type { PostContent } from '@fantail/domain';
import { getPlace } from '../../dev/seed/getPlace';
import { createPost } from '../../functions/src/posts/createPost';
import { admin, createTestUser } from '../support/admin';
import { createTestContext } from '../support/createTestContext';
import { createTestPhone, type TestPhone } from '../support/createTestPhone';
import { interceptUploads } from '../support/interceptUploads';
import { callCreatePost, callUpdatePost } from '../support/postCalls';
import { readUserPosts } from '../support/readUserPosts';
import { reconnectPhone } from '../support/reconnectPhone';
import { PHOTO_BYTES } from '../support/uploads';
import { waitForRejection } from '../support/waitForRejection';
import { waitUntil } from '../support/waitUntil';

const TIP: PostContent = { kind: 'tip', text: 'Go at low tide', rating: null, photoKeys: [] };
const SECOND_PHOTO_FAILS = ['succeed', 'fail', 'fail', 'fail', 'fail'] as const;

const context = createTestContext();
let user: Awaited<ReturnType<typeof createTestUser>>;
let phone: TestPhone;

beforeEach(async () => {
  user = await createTestUser();
  phone = await createTestPhone({ user });
});

function getEntries() {
  return phone.services.posts.queue.store.getState().entries;
}

/** Enqueues a tip with `photoCount` photos and returns the pending post. */
async function enqueuePost(photoCount = 0) {
  const paths = Array.from(
    { length: photoCount },
    () => `users/${user.uid}/posts/${phone.device.createUuid()}.jpg`,
  );
  await Promise.all(paths.map((path) => phone.device.fileStore.writeBytes(path, PHOTO_BYTES)));
  await phone.services.posts.createPost(getPlace('tolaga-bay').id, { ...TIP, photoKeys: paths });
  return getEntries()[getEntries().length - 1].write.post;
}

async function enqueueFailedPost() {
  const attemptedKeys = interceptUploads(phone, [...SECOND_PHOTO_FAILS]);
  const post = await enqueuePost(2);
  await waitUntil(() => expect(getEntries()[0].rejectionMessage).toMatch('A photo didn’t upload'));
  return { post, attemptedKeys };
}

async function retryPost() {
  await phone.services.posts.queue.retryEntry(getEntries()[0].sequence);
  await phone.waitUntilSynced();
}

function listPhotoFiles() {
  return phone.device.fileStore.listFiles(`users/${user.uid}/posts`);
}

describe('uploads', () => {
  test('succeed on the third retry', async () => {
    interceptUploads(phone, ['fail', 'fail', 'fail']);

    const { photoKeys } = await enqueuePost(1);
    await phone.waitUntilSynced();

    expect(await readUserPosts(user.uid)).toMatchObject([{ photoKeys }]);
  });

  test('leave no file once the post is sent', async () => {
    await enqueuePost(1);

    await phone.waitUntilSynced();

    await waitUntil(async () => expect(await listPhotoFiles()).toEqual([]));
  });

  test('fail after three retries, and a manual retry sends only the missing photo', async () => {
    const { post, attemptedKeys } = await enqueueFailedPost();
    const [firstKey, secondKey] = post.photoKeys;

    await retryPost();

    expect(attemptedKeys).toEqual([firstKey, secondKey, secondKey, secondKey, secondKey, secondKey]);
  });

  test('are sent again when the server has removed them', async () => {
    const { post } = await enqueueFailedPost();
    await context.mediaBucket.deleteObject(post.photoKeys[0]);
    await admin.firestore.doc(`uploads/${post.photoKeys[0]}`).delete();

    await retryPost();

    expect(await Promise.all(post.photoKeys.map(context.mediaBucket.hasObject))).toEqual([true, true]);
  });

  test('do not delay another post when they stall', async () => {
    const attemptedKeys = interceptUploads(phone, ['stall']);
    await enqueuePost(1);
    await waitUntil(() => expect(attemptedKeys).toHaveLength(1));

    const { id } = await enqueuePost();

    await waitUntil(async () => expect(await readUserPosts(user.uid)).toMatchObject([{ id }]));
    phone.setNetworkMode('offline');
  });

  test('do not fail when the signal drops during the last retry', async () => {
    const attemptedKeys = interceptUploads(phone, ['fail', 'fail', 'fail', 'stall']);
    await enqueuePost(1);
    await waitUntil(() => expect(attemptedKeys).toHaveLength(4));

    phone.setNetworkMode('offline');
    await reconnectPhone(phone);

    expect(await readUserPosts(user.uid)).toHaveLength(1);
  });
});

test.each(['offline', 'unreachable', 'stalled'] as const)(
  'sends a post once after a restart while the connection was %s',
  async (networkMode) => {
    phone.setNetworkMode(networkMode);
    const { id, photoKeys } = await enqueuePost(1);

    await phone.restartServices();
    await phone.services.posts.queue.loadEntries(user.uid);
    await reconnectPhone(phone);

    expect(await readUserPosts(user.uid)).toMatchObject([{ id, photoKeys }]);
  },
);

test('keeps a post for its author while another user is signed in', async () => {
  phone.setNetworkMode('offline');
  const { id } = await enqueuePost(1);
  await phone.services.session.signOut();
  phone.setNetworkMode('online');
  await phone.signIn(await createTestUser());
  await phone.services.session.signOut();

  await phone.signIn(user);
  await phone.waitUntilSynced();

  expect(await readUserPosts(user.uid)).toMatchObject([{ id }]);
});

describe('deleting an unsent post', () => {
  test('leaves no file, upload or stored entry', async () => {
    const { post } = await enqueueFailedPost();

    await phone.services.posts.deletePost(post);
    await phone.waitUntilSynced();

    expect(await listPhotoFiles()).toEqual([]);
    expect(await context.mediaBucket.hasObject(post.photoKeys[0])).toBe(false);
    expect([...phone.storage.values.values()].join()).not.toContain(post.id);
  });

  test('by discarding its change removes a version that committed without an acknowledgement', async () => {
    const { post } = await enqueueFailedPost();
    await callCreatePost(user.uid, { ...post, photoKeys: [] });

    await phone.services.writeQueues.store.getState().changes[0].discardChange();
    await phone.waitUntilSynced();

    expect(await readUserPosts(user.uid)).toEqual([]);
    expect(await context.mediaBucket.hasObject(post.photoKeys[0])).toBe(false);
  });

  test('stops a request that arrives late from creating it', async () => {
    phone.setNetworkMode('stalled');
    const post = await enqueuePost();
    await phone.services.posts.deletePost(post);
    await reconnectPhone(phone);

    await createPost(context, { data: post, caller: { uid: user.uid, role: null } });

    expect(await readUserPosts(user.uid)).toEqual([]);
  });
});

describe('editing an unsent post', () => {
  test('sends the new text with the photo that was kept', async () => {
    phone.setNetworkMode('offline');
    const post = await enqueuePost(2);
    const content = { ...TIP, text: 'Go at high tide', photoKeys: post.photoKeys.slice(1) };

    await phone.services.posts.updatePost(post, content);
    await reconnectPhone(phone);

    expect(await readUserPosts(user.uid)).toMatchObject([{ ...content, editedAt: null }]);
  });

  test('replaces a first version that committed without an acknowledgement', async () => {
    phone.setNetworkMode('offline');
    const post = await enqueuePost();
    await callCreatePost(user.uid, post);

    await phone.services.posts.updatePost(post, { ...TIP, text: 'Go at high tide' });
    await reconnectPhone(phone);

    expect(await readUserPosts(user.uid)).toMatchObject([{ id: post.id, text: 'Go at high tide' }]);
  });
});

describe('an edit that is older than one from another phone', () => {
  async function enqueueSupersededEdit() {
    const post = await callCreatePost(user.uid);
    await callUpdatePost(post, { text: 'From a clock that is ahead', revision: Date.now() + 86_400_000 });
    await phone.services.posts.updatePost(post, TIP);
    return waitForRejection(phone);
  }

  test('keeps its text', async () => {
    expect(await enqueueSupersededEdit()).toMatchObject({ description: 'Edit “Go at low tide”' });
  });

  test('replaces the other edit on retry', async () => {
    await enqueueSupersededEdit();

    await retryPost();

    expect(await readUserPosts(user.uid)).toMatchObject([{ text: 'Go at low tide' }]);
  });
});
