import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

export function getTripReference(firestore: Firestore, tripId: string): DocumentReference {
  return firestore.doc(`trips/${tripId}`);
}

/** The document whose `tripId` field names the trip that `uid` started last. */
export function getPointerReference(firestore: Firestore, uid: string): DocumentReference {
  return firestore.doc(`users/${uid}/tripPointers/latest`);
}

/** The document that holds the trip's `TripSummary`. */
export function getSummaryReference(firestore: Firestore, tripId: string): DocumentReference {
  return firestore.doc(`trips/${tripId}/summaries/places`);
}

export function getEventCollection(firestore: Firestore, tripId: string): CollectionReference {
  return firestore.collection(`trips/${tripId}/events`);
}
