import type { Post } from '@fantail/domain';
import { admin, createTestUser, readDocument } from '../support/admin';
import { callCreatePost } from '../support/postCalls';
import { waitUntil } from '../support/waitUntil';

let post: Post;

beforeEach(async () => {
  post = await callCreatePost((await createTestUser()).uid);
});

test('copies a changed name and avatar to the user’s posts', async () => {
  const avatarUrl = 'https://media.example/avatar.jpg';

  await admin.firestore.doc(`users/${post.userId}`).update({ displayName: 'Tūī', avatarUrl });

  await waitUntil(async () =>
    expect(await readDocument(`posts/${post.id}`)).toMatchObject({
      authorName: 'Tūī',
      authorAvatarUrl: avatarUrl,
    }),
  );
});

test('does not copy an abusive name to the user’s posts', async () => {
  await admin.firestore.doc(`users/${post.userId}`).update({ displayName: 'Total Dickhead' });

  await waitUntil(async () =>
    expect(await readDocument(`posts/${post.id}`)).toMatchObject({ authorName: 'Traveller' }),
  );
});
