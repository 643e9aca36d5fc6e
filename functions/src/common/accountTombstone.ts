import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';

/** The document that exists once the deletion of the account `uid` has started. */
export function getAccountTombstoneReference(firestore: Firestore, uid: string): DocumentReference {
  return firestore.doc(`deletedAccounts/${uid}`);
}

export async function isAccountDeleted(firestore: Firestore, uid: string): Promise<boolean> {
  return (await getAccountTombstoneReference(firestore, uid).get()).exists;
}

export function createDeletedAccountError(): HttpsError {
  return new HttpsError('permission-denied', 'This account has been deleted');
}
