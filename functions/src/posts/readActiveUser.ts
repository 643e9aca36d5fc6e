import { userSchema, type User } from '@fantail/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { createDeletedAccountError, getAccountTombstoneReference } from '../common/accountTombstone';
import type { FunctionContext } from '../common/FunctionContext';

/** Refuses a suspended or deleted user. The reads are transactional, so a concurrent account deletion is seen. */
export async function readActiveUser(
  { firestore }: FunctionContext,
  transaction: Transaction,
  uid: string,
): Promise<User> {
  const [profile, tombstone] = await transaction.getAll(
    firestore.doc(`users/${uid}`),
    getAccountTombstoneReference(firestore, uid),
  );
  if (!profile?.exists || tombstone?.exists) throw createDeletedAccountError();
  const user = userSchema.validateSync(profile.data());
  if (user.isSuspended)
    throw new HttpsError('permission-denied', 'Your account is suspended from the community');
  return user;
}
