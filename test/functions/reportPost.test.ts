import type { Post } from '@fantail/domain';
import { createTestUser, readCollection, readDocument } from '../support/admin';
import { callCreatePost, callDeletePost, callReportPost, reportAsNewUsers } from '../support/postCalls';

let post: Post;

beforeEach(async () => {
  post = await callCreatePost((await createTestUser()).uid);
});

test('leaves the post visible after two reports', async () => {
  await reportAsNewUsers(post, ['spam', 'spam']);

  expect(await readDocument(`posts/${post.id}`)).toMatchObject({ status: 'visible', reportCount: 2 });
});

test('hides the post after concurrent reports from three users', async () => {
  await Promise.all([1, 2, 3].map(() => reportAsNewUsers(post, ['spam'])));

  expect(await readDocument(`posts/${post.id}`)).toMatchObject({
    status: 'hidden',
    hiddenBy: 'reports',
    reportCount: 3,
  });
});

test('records the reason that most reporters gave', async () => {
  await reportAsNewUsers(post, ['unsafe', 'unsafe', 'other']);

  expect(await readDocument(`posts/${post.id}`)).toMatchObject({ hiddenReason: 'unsafe' });
});

test('counts a user once', async () => {
  const { uid } = await createTestUser();

  await callReportPost(uid, post);
  await callReportPost(uid, post, 'abusive');

  expect(await readDocument(`posts/${post.id}`)).toMatchObject({ reportCount: 1 });
});

test('refuses a report of one’s own post', async () => {
  await expect(callReportPost(post.userId, post)).rejects.toThrow('You can’t report your own post');
});

test('stores nothing for a deleted post', async () => {
  await callDeletePost(post);

  await reportAsNewUsers(post, ['spam']);

  expect(await readCollection(`posts/${post.id}/reports`)).toEqual([]);
});
