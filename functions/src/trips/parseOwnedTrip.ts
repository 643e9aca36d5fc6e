import { tripSchema, type Trip } from '@fantail/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';

/** Returns null when the trip does not exist. Throws when it does not belong to `uid`. */
export function parseOwnedTrip(snapshot: DocumentSnapshot, uid: string): Trip | null {
  if (!snapshot.exists) return null;
  if (snapshot.get('userId') !== uid)
    throw new HttpsError('permission-denied', 'This trip isn’t yours to change');
  return tripSchema.validateSync(snapshot.data());
}
