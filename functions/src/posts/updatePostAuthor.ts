import { userSchema } from '@fantail/domain';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { FunctionContext } from '../common/FunctionContext';
import { processQueryPages } from '../common/processQueryPages';
import { getAuthorFields } from './getAuthorFields';

/** Copies the name and avatar of `uid` to their posts. Triggers can run out of order, so the profile is re-read. */
export function updatePostAuthor({ firestore }: FunctionContext, uid: string): Promise<void> {
  function updatePosts(posts: QueryDocumentSnapshot[]): Promise<void> {
    return firestore.runTransaction(async (transaction) => {
      const [profile, ...currentPosts] = await transaction.getAll(
        firestore.doc(`users/${uid}`),
        ...posts.map(({ ref }) => ref),
      );
      if (!profile?.exists) return;
      const authorFields = getAuthorFields(userSchema.validateSync(profile.data()));
      currentPosts.filter((post) => post.exists).forEach(({ ref }) => transaction.update(ref, authorFields));
    });
  }

  return processQueryPages(firestore.collection('posts').where('userId', '==', uid), updatePosts);
}
