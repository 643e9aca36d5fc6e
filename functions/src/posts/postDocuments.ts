import { postSchema, type Post } from '@fantail/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { FunctionContext } from '../common/FunctionContext';
import { prepareRatingUpdate } from './prepareRatingUpdate';

export function getPostReference({ firestore }: FunctionContext, postId: string): DocumentReference {
  return firestore.collection('posts').doc(postId);
}

export async function readPost(
  context: FunctionContext,
  transaction: Transaction,
  postId: string,
): Promise<Post | null> {
  const snapshot = await transaction.get(getPostReference(context, postId));
  return snapshot.exists ? postSchema.validateSync(snapshot.data()) : null;
}

/** Changes a post's moderation fields and its place's rating. Call it before any write of `transaction`. */
export async function setPostStatus(
  context: FunctionContext,
  transaction: Transaction,
  post: Post,
  fields: Pick<Post, 'status' | 'reportCount' | 'hiddenBy' | 'hiddenReason'>,
): Promise<Post> {
  const changedPost = { ...post, ...fields };
  const updateRating = await prepareRatingUpdate(context, transaction, changedPost);
  updateRating();
  transaction.update(getPostReference(context, post.id), fields);
  return changedPost;
}
