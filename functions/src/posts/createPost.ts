import { createPendingPost, type CreatePostRequest, type Post } from '@fantail/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { ensureUserProfile } from '../accounts/ensureUserProfile';
import { requireAuthentication } from '../common/authorization';
import type { CallRequest } from '../common/createCallable';
import type { FunctionContext } from '../common/FunctionContext';
import { runRateLimitedTransaction, type RateLimit } from '../common/rateLimit';
import { attachUploads } from '../media/uploadRecords';
import { assertAcceptableText } from './assertAcceptableText';
import { getAuthorFields } from './getAuthorFields';
import { getPostReference, readPost } from './postDocuments';
import { prepareRatingUpdate } from './prepareRatingUpdate';
import { readActiveUser } from './readActiveUser';

const POST_RATE_LIMIT: RateLimit = { name: 'posts', maxCount: 20, windowMs: 3_600_000 };

async function storeNewPost(
  context: FunctionContext,
  transaction: Transaction,
  request: CreatePostRequest,
  uid: string,
): Promise<Post> {
  const author = await readActiveUser(context, transaction, uid);
  const place = await transaction.get(context.firestore.doc(`places/${request.placeId}`));
  if (place.get('status') !== 'published')
    throw new HttpsError('not-found', 'This place is no longer in the guide');

  const reference = getPostReference(context, request.id);
  const post: Post = {
    ...createPendingPost(request, uid, context.getNow()),
    status: 'visible',
    ...getAuthorFields(author),
  };
  const updateRating = await prepareRatingUpdate(context, transaction, post);
  await attachUploads(context, transaction, {
    keys: post.photoKeys,
    ownerId: uid,
    documentPath: reference.path,
  });
  updateRating();
  transaction.create(reference, post);
  return post;
}

/** Idempotent by `data.id`: a repeated call returns the stored post, or null when it has been deleted. */
export async function createPost(
  context: FunctionContext,
  { data, caller }: CallRequest<CreatePostRequest>,
): Promise<{ post: Post | null }> {
  const uid = requireAuthentication(caller);
  assertAcceptableText(data.text);
  await ensureUserProfile(context, uid);

  const post = await runRateLimitedTransaction(
    context,
    POST_RATE_LIMIT,
    uid,
    async (transaction, recordUsage) => {
      const storedPost = await readPost(context, transaction, data.id);
      if (storedPost?.userId === uid) return storedPost;
      if (storedPost) throw new HttpsError('permission-denied', 'That post belongs to someone else');
      const tombstone = await transaction.get(context.firestore.doc(`deletedPosts/${data.id}`));
      if (tombstone.exists) return null;
      const newPost = await storeNewPost(context, transaction, data, uid);
      recordUsage();
      return newPost;
    },
  );
  return { post };
}
