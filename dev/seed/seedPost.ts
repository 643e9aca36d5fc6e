import { createPendingPost, type Post } from '@fantail/domain';
import { randomUUID } from 'node:crypto';
import type { TestLogin } from '../testLogins';
import type { EmulatorAdmin } from './emulatorAdmin';

/** Writes a post document directly, by default a visible tip. It changes no rating, rate limit or upload record. */
export async function seedPost(
  { firestore }: Pick<EmulatorAdmin, 'firestore'>,
  author: Pick<TestLogin, 'uid' | 'displayName'>,
  fields: Partial<Post> & Pick<Post, 'placeId'>,
): Promise<Post> {
  const text = 'Arrive early, before the car park fills up.';
  const post: Post = {
    ...createPendingPost(
      {
        id: randomUUID(),
        placeId: fields.placeId,
        kind: 'tip',
        text,
        rating: null,
        photoKeys: [],
        revision: 0,
      },
      author.uid,
      new Date(),
    ),
    status: 'visible',
    authorName: author.displayName,
    ...fields,
  };
  await firestore.doc(`posts/${post.id}`).set(post);
  return post;
}
