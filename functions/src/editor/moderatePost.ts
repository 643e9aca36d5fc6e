import type { ModeratePostRequest, Post } from '@fantail/domain';
import { HttpsError } from 'firebase-functions/v2/https';
import type { FunctionContext } from '../common/FunctionContext';
import { readPost, setPostStatus } from '../posts/postDocuments';

const RESTORED_FIELDS = { status: 'visible', reportCount: 0, hiddenBy: null, hiddenReason: null } as const;

/** Hides or restores a post. Its content belongs to the author and does not change. */
export function moderatePost(
  context: FunctionContext,
  { postId, revision, hiddenReason }: ModeratePostRequest,
): Promise<{ post: Post }> {
  return context.firestore.runTransaction(async (transaction) => {
    const post = await readPost(context, transaction, postId);
    if (!post) throw new HttpsError('not-found', 'The author has deleted this post.');
    if (post.revision !== revision)
      throw new HttpsError('failed-precondition', 'The author has edited this post. Read it again first.');

    const fields =
      hiddenReason === null
        ? RESTORED_FIELDS
        : ({ status: 'hidden', reportCount: post.reportCount, hiddenBy: 'editor', hiddenReason } as const);
    return { post: await setPostStatus(context, transaction, post, fields) };
  });
}
