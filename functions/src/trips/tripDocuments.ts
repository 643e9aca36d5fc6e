import { tripSchema, type Trip } from '@fantail/domain';
import type { DocumentReference, DocumentSnapshot, Firestore, Query } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';

export function getTripReference(firestore: Firestore, tripId: string): DocumentReference {
  return firestore.doc(`trips/${tripId}`);
}

/** The document whose `visitedPlaces` field maps a place id to its `VisitedPlace`. */
export function getSummaryReference(firestore: Firestore, tripId: string): DocumentReference {
  return firestore.doc(`trips/${tripId}/summaries/places`);
}

/** Excludes tombstones in the query, so that they cost no reads. */
export function getVisibleEventsQuery(firestore: Firestore, tripId: string): Query {
  return firestore.collection(`trips/${tripId}/events`).where('isRemoved', '==', false);
}

/** Returns null when the trip does not exist. Throws when it does not belong to `uid`. */
export function parseOwnedTrip(snapshot: DocumentSnapshot, uid: string): Trip | null {
  if (!snapshot.exists) return null;
  if (snapshot.get('userId') !== uid)
    throw new HttpsError('permission-denied', 'This trip isn’t yours to change');
  return tripSchema.validateSync(snapshot.data());
}
