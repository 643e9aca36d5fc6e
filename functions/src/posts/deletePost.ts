import type { DeletePostRequest } from '@fantail/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { requireUser } from '../common/authorization';
import type { CallRequest } from '../common/createCallable';
import type { FunctionContext } from '../common/FunctionContext';
import { deleteUnattachedUpload } from '../media/deleteUpload';
import { deleteUploads, releaseUploads } from '../media/uploadRecords';
import { getPostReference, readPost } from './postDocuments';
import { prepareRatingUpdate } from './prepareRatingUpdate';

const TOMBSTONE_TTL_MS = 365 * 24 * 3_600_000;

/**
 * Deletes a post with its reports, and returns the keys of its photos, which the caller deletes. A tombstone stops a
 * late `createPost` from restoring the post.
 */
export function deleteOwnPost(context: FunctionContext, postId: string, uid: string): Promise<string[]> {
  const { firestore, getNow } = context;
  const reference = getPostReference(context, postId);
  return firestore.runTransaction(async (transaction) => {
    const post = await readPost(context, transaction, postId);
    if (post) {
      if (post.userId !== uid)
        throw new HttpsError('permission-denied', 'You can only delete your own posts');
      const reports = await transaction.get(reference.collection('reports'));
      const updateRating = await prepareRatingUpdate(context, transaction, { ...post, status: 'hidden' });
      updateRating();
      releaseUploads(context, transaction, post.photoKeys);
      reports.forEach((report) => transaction.delete(report.ref));
      transaction.delete(reference);
    }
    const expiresAt = Timestamp.fromMillis(getNow().getTime() + TOMBSTONE_TTL_MS);
    transaction.set(firestore.doc(`deletedPosts/${postId}`), { expiresAt });
    return post?.photoKeys ?? [];
  });
}

export async function deletePost(
  context: FunctionContext,
  { data, caller }: CallRequest<DeletePostRequest>,
): Promise<object> {
  const uid = await requireUser(context, caller);
  const photoKeys = await deleteOwnPost(context, data.id, uid);
  await deleteUploads(context, photoKeys);
  await Promise.all(data.unsentPhotoKeys.map((key) => deleteUnattachedUpload(context, key, uid)));
  return {};
}
