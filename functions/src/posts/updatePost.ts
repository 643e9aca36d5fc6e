import { isPostEditable, type Post, type UpdatePostRequest } from '@fantail/domain';
import { HttpsError } from 'firebase-functions/v2/https';
import { requireAuthentication } from '../common/authorization';
import type { CallRequest } from '../common/createCallable';
import type { FunctionContext } from '../common/FunctionContext';
import { attachUploads, deleteUploads, releaseUploads } from '../media/uploadRecords';
import { assertAcceptableText } from './assertAcceptableText';
import { getPostReference, readPost } from './postDocuments';
import { prepareRatingUpdate } from './prepareRatingUpdate';
import { readActiveUser } from './readActiveUser';

function applyEdit(
  post: Post,
  { kind, text, rating, photoKeys, revision }: UpdatePostRequest,
  now: Date,
): Post {
  if (kind !== post.kind) throw new HttpsError('invalid-argument', 'A post can’t be changed to another kind');
  if (!isPostEditable(post, now))
    throw new HttpsError('failed-precondition', 'Posts can only be edited for 24 hours');
  return { ...post, text, rating, photoKeys, revision, editedAt: now.toISOString() };
}

/** An edit whose revision is not above the stored one changes nothing. The status is never changed. */
export async function updatePost(
  context: FunctionContext,
  { data, caller }: CallRequest<UpdatePostRequest>,
): Promise<{ post: Post }> {
  const uid = requireAuthentication(caller);
  const reference = getPostReference(context, data.id);
  assertAcceptableText(data.text);

  const { post, removedKeys } = await context.firestore.runTransaction(async (transaction) => {
    await readActiveUser(context, transaction, uid);
    const storedPost = await readPost(context, transaction, data.id);
    if (!storedPost) throw new HttpsError('not-found', 'This post has been deleted');
    if (storedPost.userId !== uid)
      throw new HttpsError('permission-denied', 'You can only edit your own posts');
    if (data.revision <= storedPost.revision) return { post: storedPost, removedKeys: [] };

    const editedPost = applyEdit(storedPost, data, context.getNow());
    const unusedKeys = storedPost.photoKeys.filter((key) => !data.photoKeys.includes(key));
    const updateRating = await prepareRatingUpdate(context, transaction, editedPost);
    await attachUploads(context, transaction, {
      keys: data.photoKeys,
      ownerId: uid,
      documentPath: reference.path,
    });
    releaseUploads(context, transaction, unusedKeys);
    updateRating();
    transaction.set(reference, editedPost);
    return { post: editedPost, removedKeys: unusedKeys };
  });
  await deleteUploads(context, removedKeys);
  return { post };
}
