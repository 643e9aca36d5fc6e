import type { Post } from '@fantail/domain';
import { admin, readDocument } from '../support/admin';
import { createTestContext } from '../support/createTestContext';
import { callUpdatePost, createPhotoPost, reportAsNewUsers } from '../support/postCalls';
import { createTestUpload } from '../support/uploads';
import { offsetClock } from './testContexts';

const context = createTestContext();
let post: Post;
let photoKey: string;

beforeEach(async () => {
  ({ post, photoKey } = await createPhotoPost());
});

test('accepts an edit within 24 hours', async () => {
  await callUpdatePost(post, { text: 'Pack two raincoats.' }, offsetClock(context, 23.9 * 60));

  expect(await readDocument(`posts/${post.id}`)).toMatchObject({
    text: 'Pack two raincoats.',
    editedAt: expect.any(String),
  });
});

test('refuses an edit after 24 hours', async () => {
  await expect(callUpdatePost(post, {}, offsetClock(context, 24 * 60 + 1))).rejects.toThrow(
    'only be edited for 24 hours',
  );
});

test('ignores an edit that arrives after a newer one', async () => {
  await callUpdatePost(post, { text: 'The second edit', revision: 2 });
  await callUpdatePost(post, { text: 'The first edit', revision: 1 });

  expect(await readDocument(`posts/${post.id}`)).toMatchObject({ text: 'The second edit' });
});

test('leaves a hidden post hidden', async () => {
  await reportAsNewUsers(post, ['spam', 'spam', 'spam']);

  await callUpdatePost(post, { text: 'Harmless new text' });

  expect(await readDocument(`posts/${post.id}`)).toMatchObject({
    text: 'Harmless new text',
    status: 'hidden',
    reportCount: 3,
  });
});

test('deletes a replaced photo and attaches the new one', async () => {
  const newKey = await createTestUpload(context, post.userId);

  await callUpdatePost(post, { photoKeys: [newKey] });

  expect(await context.mediaBucket.hasObject(photoKey)).toBe(false);
  expect(await readDocument(`uploads/${newKey}`)).toMatchObject({ attachedTo: `posts/${post.id}` });
});

test.each([{ kind: 'photo' as const }, { text: 'What a shithole this is' }])('refuses %j', async (fields) => {
  await expect(callUpdatePost(post, fields)).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('refuses a suspended author', async () => {
  await admin.firestore.doc(`users/${post.userId}`).update({ isSuspended: true });

  await expect(callUpdatePost(post, {})).rejects.toThrow('suspended');
});
