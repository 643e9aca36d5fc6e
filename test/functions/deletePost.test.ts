import type { Post } from '@fantail/domain';
import { deleteUserPosts } from '../../functions/src/posts/deleteUserPosts';
import { createTestUser, readCollection, readDocument } from '../support/admin';
import { createTestContext } from '../support/createTestContext';
import {
  callCreatePost,
  callDeletePost,
  callReportPost,
  createPhotoPost,
  reportAsNewUsers,
} from '../support/postCalls';
import { injectBucketOutage, offsetClock } from './testContexts';

const context = createTestContext();
let post: Post;
let photoKey: string;

beforeEach(async () => {
  ({ post, photoKey } = await createPhotoPost());
});

test('removes the post, its reports and its photos at any age', async () => {
  await reportAsNewUsers(post, ['spam']);

  await callDeletePost(post, offsetClock(context, 400 * 24 * 60));

  expect(await readDocument(`posts/${post.id}`)).toBeUndefined();
  expect(await readCollection(`posts/${post.id}/reports`)).toEqual([]);
  expect(await context.mediaBucket.hasObject(photoKey)).toBe(false);
});

test('leaves the photos to the scheduled removal when the bucket fails', async () => {
  await expect(callDeletePost(post, injectBucketOutage(context))).rejects.toThrow('Bucket outage');

  expect(await readDocument(`uploads/${photoKey}`)).toMatchObject({ removableAt: expect.any(String) });
});

test('deleteUserPosts removes a user’s posts and their reports of other posts', async () => {
  const otherPost = await callCreatePost((await createTestUser()).uid);
  await callReportPost(post.userId, otherPost);

  await deleteUserPosts(context, post.userId);

  expect(await readDocument(`posts/${post.id}`)).toBeUndefined();
  expect(await readCollection(`posts/${otherPost.id}/reports`)).toEqual([]);
});
