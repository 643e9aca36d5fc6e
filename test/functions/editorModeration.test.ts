import { randomUUID } from 'node:crypto';
import { countPostsAwaitingReview } from '@fantail/domain';
import { seedPost } from '../../dev/seed/seedPost';
import { getModerationQueue } from '../../functions/src/editor/getModerationQueue';
import { moderatePost } from '../../functions/src/editor/moderatePost';
import { createTestUser, readDocument } from '../support/admin';
import { createTestContext } from '../support/createTestContext';
import { createCatalogProject } from '../support/editorFixtures';
import {
  callCreatePost,
  callDeletePost,
  callReportPost,
  callUpdatePost,
  reportAsNewUsers,
} from '../support/postCalls';

const context = createTestContext();

async function createReportedPost(reasons) {
  const post = await callCreatePost((await createTestUser()).uid);
  await reportAsNewUsers(post, reasons);
  return post;
}

function sendDecision({ id, revision }, hiddenReason) {
  return moderatePost(context, { postId: id, revision, hiddenReason });
}

async function findQueueEntry({ id }) {
  return (await getModerationQueue(context)).reportedPosts.find(({ post }) => post.id === id);
}

describe('the queue', () => {
  test('has a post that reports hid, with the reasons', async () => {
    const post = await createReportedPost(['spam', 'spam', 'unsafe']);

    expect(await findQueueEntry(post)).toMatchObject({
      post: { hiddenBy: 'reports' },
      reasons: ['unsafe', 'spam', 'spam'],
    });
  });

  test('has a reported post that is still visible', async () => {
    const post = await createReportedPost(['abusive', 'abusive']);

    expect(await findQueueEntry(post)).toMatchObject({ post: { status: 'visible' } });
  });

  test('counts the posts beyond its first page', async () => {
    const project = await createCatalogProject(null);
    const fields = { placeId: randomUUID(), status: 'hidden', hiddenBy: 'reports', reportCount: 3 };
    await Promise.all(
      Array.from({ length: 52 }, () => seedPost(project, { uid: 'author', displayName: 'Ben' }, fields)),
    );

    const queue = await getModerationQueue(project.context);

    expect(queue.reportedPosts).toHaveLength(50);
    expect(countPostsAwaitingReview(queue)).toBe(52);
  });
});

describe('moderatePost', () => {
  test('restores a post and removes it from the queue', async () => {
    const post = await createReportedPost(['spam', 'spam', 'spam']);

    await sendDecision(post, null);

    expect(await readDocument(`posts/${post.id}`)).toEqual(post);
    expect(await findQueueEntry(post)).toBeUndefined();
  });

  test('does not count an earlier reporter of a restored post', async () => {
    const { uid } = await createTestUser();
    const post = await createReportedPost(['spam', 'spam']);
    await callReportPost(uid, post);
    await sendDecision(post, null);

    await callReportPost(uid, post);
    await reportAsNewUsers(post, ['other', 'other']);

    expect(await findQueueEntry(post)).toMatchObject({
      post: { status: 'visible' },
      reasons: ['other', 'other'],
    });
  });

  test('hides a restored post again after three new reporters', async () => {
    const post = await createReportedPost(['spam', 'spam', 'spam']);
    await sendDecision(post, null);

    await reportAsNewUsers(post, ['other', 'other', 'other']);

    expect((await readDocument(`posts/${post.id}`)).status).toBe('hidden');
  });

  test('hides a post without changing its content', async () => {
    const post = await createReportedPost(['spam']);

    await sendDecision(post, 'unsafe');

    expect(await readDocument(`posts/${post.id}`)).toEqual({
      ...post,
      status: 'hidden',
      reportCount: 1,
      hiddenBy: 'editor',
      hiddenReason: 'unsafe',
    });
  });

  test('refuses a decision on text that the author has since edited', async () => {
    const post = await createReportedPost(['spam']);
    await callUpdatePost(post, { text: 'Something the editor has not read.' });

    await expect(sendDecision(post, null)).rejects.toThrow('The author has edited this post.');
  });

  test('refuses a decision on a deleted post', async () => {
    const post = await createReportedPost(['spam']);
    await callDeletePost(post);

    await expect(sendDecision(post, null)).rejects.toThrow('The author has deleted this post.');
  });
});
