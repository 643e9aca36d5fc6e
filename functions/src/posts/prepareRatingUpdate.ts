import { postSchema, type Post } from '@fantail/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { FunctionContext } from '../common/FunctionContext';

/**
 * Reads how storing `post` changes its place's rating, and returns a function that writes the change. Only the
 * author's newest visible recommendation counts, so the two newest determine the rating before and after.
 */
export async function prepareRatingUpdate(
  { firestore }: FunctionContext,
  transaction: Transaction,
  post: Post,
): Promise<() => void> {
  if (post.kind !== 'recommendation') return () => undefined;
  const { docs } = await transaction.get(
    firestore
      .collection('posts')
      .where('userId', '==', post.userId)
      .where('placeId', '==', post.placeId)
      .where('kind', '==', 'recommendation')
      .where('status', '==', 'visible')
      .orderBy('createdAt', 'desc')
      .limit(2),
  );
  const previousPosts = docs.map((snapshot) => postSchema.validateSync(snapshot.data()));
  const nextPosts = [post, ...previousPosts.filter(({ id }) => id !== post.id)]
    .filter(({ status }) => status === 'visible')
    // Firestore orders equal timestamps by document id.
    .sort((first, second) => (first.createdAt + first.id < second.createdAt + second.id ? 1 : -1));
  const previousRating = previousPosts[0]?.rating ?? 0;
  const nextRating = nextPosts[0]?.rating ?? 0;

  return function updateRating(): void {
    const increments = {
      ratingCount: FieldValue.increment(Math.sign(nextRating) - Math.sign(previousRating)),
      ratingSum: FieldValue.increment(nextRating - previousRating),
    };
    transaction.set(firestore.doc(`placeRatings/${post.placeId}`), increments, { merge: true });
  };
}
