import type { Post } from '@fantail/domain';
import { deleteUserPosts } from '../../functions/src/posts/deleteUserPosts';
import { admin, createTestUser, readCollection, readDocument } from '../support/admin';
import { createTestContext } from '../support/createTestContext';
import {
  callCreatePost,
  callDeletePost,
  callReportPost,
  callUpdatePost,
  createOffsetClockContext,
  reportAsNewUsers,
} from '../support/postCalls';
import { createTestUpload } from '../support/uploads';
import { waitUntil } from '../support/waitUntil';

const context = createTestContext();
let post: Post;
let photoKey: string;

beforeEach(async () => {
  const { uid } = await createTestUser();
  photoKey = await createTestUpload(context, uid);
  post = await callCreatePost(uid, { photoKeys: [photoKey] });
});

function readStoredPost() {
  return readDocument(`posts/${post.id}`);
}

describe('editing', () => {
  test('is accepted within 24 hours', async () => {
    await callUpdatePost(post, { text: 'Pack two raincoats.' }, createOffsetClockContext(23.9 * 60));

    expect(await readStoredPost()).toMatchObject({
      text: 'Pack two raincoats.',
      editedAt: expect.any(String),
    });
  });

  test('is refused after 24 hours', async () => {
    await expect(callUpdatePost(post, {}, createOffsetClockContext(24 * 60 + 1))).rejects.toThrow(
      'only be edited for 24 hours',
    );
  });

  test('ignores an edit that arrives after a newer one', async () => {
    await callUpdatePost(post, { text: 'The second edit', revision: 2 });
    await callUpdatePost(post, { text: 'The first edit', revision: 1 });

    expect(await readStoredPost()).toMatchObject({ text: 'The second edit' });
  });

  test('leaves a hidden post hidden', async () => {
    await reportAsNewUsers(post, ['spam', 'spam', 'spam']);

    await callUpdatePost(post, { text: 'Harmless new text' });

    expect(await readStoredPost()).toMatchObject({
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

  test.each([{ kind: 'photo' as const }, { text: 'What a shithole this is' }])(
    'refuses %j',
    async (fields) => {
      await expect(callUpdatePost(post, fields)).rejects.toMatchObject({ code: 'invalid-argument' });
    },
  );

  test('is refused for a suspended author', async () => {
    await admin.firestore.doc(`users/${post.userId}`).update({ isSuspended: true });

    await expect(callUpdatePost(post, {})).rejects.toThrow('suspended');
  });
});

describe('deleting', () => {
  test('removes the post, its reports and its photos at any age', async () => {
    await reportAsNewUsers(post, ['spam']);

    await callDeletePost(post, createOffsetClockContext(400 * 24 * 60));

    expect(await readStoredPost()).toBeUndefined();
    expect(await readCollection(`posts/${post.id}/reports`)).toEqual([]);
    expect(await context.mediaBucket.hasObject(photoKey)).toBe(false);
  });

  test('leaves the photos to the scheduled removal when the bucket fails', async () => {
    const mediaBucket = {
      ...context.mediaBucket,
      deleteObject: () => Promise.reject(new Error('Bucket outage')),
    };

    await expect(callDeletePost(post, createTestContext({ mediaBucket }))).rejects.toThrow('Bucket outage');

    expect(await readDocument(`uploads/${photoKey}`)).toMatchObject({ removableAt: expect.any(String) });
  });

  test('for an account removes its posts and its reports of other posts', async () => {
    const otherPost = await callCreatePost((await createTestUser()).uid);
    await callReportPost(post.userId, otherPost);

    await deleteUserPosts(context, post.userId);

    expect(await readStoredPost()).toBeUndefined();
    expect(await readCollection(`posts/${otherPost.id}/reports`)).toEqual([]);
  });
});

describe('reporting', () => {
  test('leaves the post visible after two reports', async () => {
    await reportAsNewUsers(post, ['spam', 'spam']);

    expect(await readStoredPost()).toMatchObject({ status: 'visible', reportCount: 2 });
  });

  test('hides the post after concurrent reports from three users', async () => {
    await Promise.all([1, 2, 3].map(() => reportAsNewUsers(post, ['spam'])));

    expect(await readStoredPost()).toMatchObject({ status: 'hidden', hiddenBy: 'reports', reportCount: 3 });
  });

  test('records the reason that most reporters gave', async () => {
    await reportAsNewUsers(post, ['unsafe', 'unsafe', 'other']);

    expect(await readStoredPost()).toMatchObject({ hiddenReason: 'unsafe' });
  });

  test('counts a user once', async () => {
    const { uid } = await createTestUser();

    await callReportPost(uid, post);
    await callReportPost(uid, post, 'abusive');

    expect(await readStoredPost()).toMatchObject({ reportCount: 1 });
  });

  test('is refused for one’s own post', async () => {
    await expect(callReportPost(post.userId, post)).rejects.toThrow('You can’t report your own post');
  });

  test('stores nothing for a deleted post', async () => {
    await callDeletePost(post);

    await reportAsNewUsers(post, ['spam']);

    expect(await readCollection(`posts/${post.id}/reports`)).toEqual([]);
  });
});

test('copies a changed name and avatar to the user’s posts', async () => {
  const avatarUrl = 'https://media.example/avatar.jpg';

  await admin.firestore.doc(`users/${post.userId}`).update({ displayName: 'Tūī', avatarUrl });

  await waitUntil(async () =>
    expect(await readStoredPost()).toMatchObject({ authorName: 'Tūī', authorAvatarUrl: avatarUrl }),
  );
});

test('does not copy an abusive name to the user’s posts', async () => {
  await admin.firestore.doc(`users/${post.userId}`).update({ displayName: 'Total Dickhead' });

  await waitUntil(async () => expect(await readStoredPost()).toMatchObject({ authorName: 'Traveller' }));
});
