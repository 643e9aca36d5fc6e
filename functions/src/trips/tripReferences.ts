import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

export function getTripReference(firestore: Firestore, tripId: string): DocumentReference {
  return firestore.doc(`trips/${tripId}`);
}

/** The document whose `tripId` field names the trip that `uid` started last. */
export function getPointerReference(firestore: Firestore, uid: string): DocumentReference {
  return firestore.doc(`users/${uid}/tripPointers/latest`);
}

/** The document whose `visitedPlaces` field maps a place id to its `VisitedPlace`. */
export function getSummaryReference(firestore: Firestore, tripId: string): DocumentReference {
  return firestore.doc(`trips/${tripId}/summaries/places`);
}

/** Excludes tombstones in the query, so that they cost no reads. */
export function getVisibleEventsQuery(firestore: Firestore, tripId: string): Query {
  return firestore.collection(`trips/${tripId}/events`).where('isRemoved', '==', false);
}
