import { deleteQueryResults } from '../common/deleteQueryResults';
import type { FunctionContext } from '../common/FunctionContext';
import { deleteUserUploads } from '../media/deleteUserUploads';
import { deleteUserPosts } from '../posts/deleteUserPosts';
import { deleteUserTrips } from '../trips/deleteUserTrips';
import { ignoreMissingUser } from './ignoreMissingUser';
import { deleteSignInCodes } from './signInCodes';

/**
 * Deletes the remaining data of the deleted account `uid`. Documents that other users can read go first. Photos go
 * last, so that an outage of the bucket delays nothing else.
 */
export async function purgeAccount(context: FunctionContext, uid: string): Promise<void> {
  const { firestore } = context;
  await deleteUserPosts(context, uid);
  await deleteQueryResults(firestore.collectionGroup('blockedUsers').where('id', '==', uid));
  await deleteUserTrips(context, uid);
  await firestore.recursiveDelete(firestore.doc(`users/${uid}`));
  await deleteSignInCodes(context, uid);
  // The call that created the job can have failed before this step.
  await context.auth.deleteUser(uid).catch(ignoreMissingUser);
  await deleteUserUploads(context, uid);
}
