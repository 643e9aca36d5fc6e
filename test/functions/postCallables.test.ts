import { createTestCaller, createUnverifiedCaller, invokeCallable } from '../support/callables';
import { createTestContext } from '../support/createTestContext';
import { callCreatePost, createPostRequest } from '../support/postCalls';
import { createMediaKey, createTestUpload } from '../support/uploads';

const OWNER_CALLABLES = ['createPost', 'updatePost', 'deletePost', 'createUploadUrl', 'deleteUpload'];

let author: Awaited<ReturnType<typeof createTestCaller>>;
/** A valid request to every callable, about a post and an upload of `author`. Unknown fields are stripped. */
let validRequest: object;

beforeAll(async () => {
  author = await createTestCaller();
  const post = await callCreatePost(author.uid);
  const key = await createTestUpload(createTestContext(), author.uid);
  validRequest = { ...post, postId: post.id, reason: 'spam', key, byteCount: 6 };
});

test.each([...OWNER_CALLABLES, 'reportPost'])('%s refuses a signed-out caller', async (name) => {
  await expect(invokeCallable(name, null, validRequest)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each(OWNER_CALLABLES)('%s refuses another user, even an editor', async (name) => {
  const editor = await createTestCaller({ role: 'editor' });

  await expect(invokeCallable(name, editor, validRequest)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('reportPost refuses a password account with an unverified address', async () => {
  await expect(
    invokeCallable('reportPost', await createUnverifiedCaller(), validRequest),
  ).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('reportPost refuses the post’s author', async () => {
  await expect(invokeCallable('reportPost', author, validRequest)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test.each([
  ['createPost', { text: 'Short' }],
  ['createPost', { text: null }],
  ['createPost', { placeId: '../users/1' }],
  ['createPost', { photoKeys: ['a/b.jpg'] }],
  ['createPost', { photoKeys: 'text' }],
  ['updatePost', { kind: 'recommendation', rating: 6 }],
  ['updatePost', { revision: -1 }],
  ['deletePost', { id: '' }],
  ['reportPost', { reason: 'boring' }],
  ['createUploadUrl', { key: createMediaKey(), byteCount: 10 * 1024 * 1024 + 1 }],
  ['createUploadUrl', { key: 'index.html' }],
  ['deleteUpload', { key: '../key.jpg' }],
])('%s refuses invalid input %#', async (name, fields) => {
  await expect(invokeCallable(name, author, { ...validRequest, ...fields })).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

test('createPost ignores fields that only the server writes', async () => {
  const request = {
    ...createPostRequest(),
    userId: 'someone',
    reportCount: -9,
    authorName: 'Editor',
    isPinned: true,
  };

  const { post } = await invokeCallable('createPost', author, request);

  expect(post).toMatchObject({ userId: author.uid, reportCount: 0, authorName: 'Aroha' });
  expect(post).not.toHaveProperty('isPinned');
});
