import type { DeleteAccountRequest } from '@fantail/domain';
import { FirebaseAuthError } from 'firebase-admin/auth';
import { error as logError } from 'firebase-functions/logger';
import { HttpsError } from 'firebase-functions/v2/https';
import { getAccountTombstoneReference } from '../common/accountTombstone';
import { requireAuthentication } from '../common/authorization';
import type { CallRequest } from '../common/createCallable';
import type { FunctionContext } from '../common/FunctionContext';
import { deleteUserUploads } from '../media/deleteUserUploads';
import { deleteUserPosts } from '../posts/deleteUserPosts';
import { deleteUserTrips } from '../trips/deleteUserTrips';
import { revokeAppleToken } from './identityToolkit';
import { deleteSignInCodes } from './signInCodes';

/** Longer than any callable runs, so a call that started before the tombstone has ended. */
const SWEEP_DELAY_MS = 10 * 60_000;

function writeTombstone({ firestore, getNow }: FunctionContext, uid: string): Promise<void> {
  const reference = getAccountTombstoneReference(firestore, uid);
  return firestore.runTransaction(async (transaction) => {
    const tombstone = await transaction.get(reference);
    if (!tombstone.exists)
      transaction.create(reference, { deletedAt: getNow().toISOString(), isSweepPending: true });
  });
}

async function deleteAuthUser({ auth }: FunctionContext, uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError) || error.code !== 'auth/user-not-found') throw error;
  }
}

/**
 * Deletes everything that belongs to `uid`. Each step is repeatable. The tombstone comes first, because rules and
 * `requireUser` then refuse new data. The Auth user goes last, so that its owner can repeat a failed call.
 */
export async function deleteUser(context: FunctionContext, uid: string): Promise<void> {
  await writeTombstone(context, uid);
  await deleteSignInCodes(context, uid);
  await deleteUserTrips(context, uid);
  await deleteUserPosts(context, uid);
  await deleteUserUploads(context, uid);
  await context.firestore.recursiveDelete(context.firestore.doc(`users/${uid}`));
  await deleteAuthUser(context, uid);
}

export async function deleteAccount(
  context: FunctionContext,
  { data, caller }: CallRequest<DeleteAccountRequest>,
): Promise<object> {
  const uid = requireAuthentication(caller);
  if (data.uid !== uid) throw new HttpsError('permission-denied', 'You can only delete your own account');
  if (data.appleAuthorization) {
    await revokeAppleToken(context.config, data.appleAuthorization).catch((error: unknown) =>
      logError('Apple token revocation failed; the deletion continues', error),
    );
  }
  await deleteUser(context, uid);
  return {};
}

/** Repeats each deletion once. That completes one that failed, and removes what a concurrent call wrote. */
export async function sweepDeletedAccounts(context: FunctionContext): Promise<void> {
  const cutoffTime = new Date(context.getNow().getTime() - SWEEP_DELAY_MS).toISOString();
  const { docs } = await context.firestore
    .collection('deletedAccounts')
    .where('isSweepPending', '==', true)
    .get();
  for (const tombstone of docs.filter((snapshot) => snapshot.get('deletedAt') <= cutoffTime)) {
    try {
      await deleteUser(context, tombstone.id);
      await tombstone.ref.update({ isSweepPending: false });
    } catch (error) {
      logError(`The sweep of deleted account ${tombstone.id} failed and stays pending`, error);
    }
  }
}
