import type { DeleteAccountRequest } from '@fantail/domain';
import { error as logError } from 'firebase-functions/logger';
import { HttpsError } from 'firebase-functions/v2/https';
import { getAccountTombstoneReference } from '../common/accountTombstone';
import { requireAuthentication } from '../common/authorization';
import type { CallRequest } from '../common/createCallable';
import type { FunctionContext } from '../common/FunctionContext';
import { enqueueDeletionJob } from '../deletion/deletionJobs';
import { revokeAppleToken } from './identityToolkit';
import { ignoreMissingUser } from './ignoreMissingUser';

/**
 * Deletes the profile and the sign-in of `uid`, and leaves the data that grows with use to a deletion job. The
 * tombstone refuses further writes and invalidates the account's trip links. Idempotent.
 */
export async function deleteUser(context: FunctionContext, uid: string): Promise<void> {
  const { firestore, getNow } = context;
  await firestore.runTransaction(async (transaction) => {
    const tombstone = await transaction.get(getAccountTombstoneReference(firestore, uid));
    if (tombstone.exists) return;
    transaction.create(tombstone.ref, { deletedAt: getNow().toISOString() });
    transaction.delete(firestore.doc(`users/${uid}`));
    enqueueDeletionJob(context, transaction, { kind: 'account', targetId: uid });
  });
  await context.auth.deleteUser(uid).catch(ignoreMissingUser);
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
