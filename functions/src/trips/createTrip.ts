import type { Trip } from '@fantail/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { createShareToken } from './shareToken';
import { EMPTY_TRIP_SUMMARY, serializeTripSummary } from './summary/tripSummary';
import { getPointerReference, getSummaryReference, getTripReference } from './tripReferences';

export function createTrip(fields: Pick<Trip, 'id' | 'userId' | 'title'>, now: Date): Trip {
  return {
    ...fields,
    shareToken: createShareToken(),
    active: true,
    startedAt: now.toISOString(),
    endedAt: null,
    updatedAt: now.toISOString(),
    titleRevision: 0,
    noSignalUntilDate: null,
    noSignalRevision: 0,
  };
}

export function writeNewTrip(firestore: Firestore, transaction: Transaction, trip: Trip): void {
  transaction.create(getTripReference(firestore, trip.id), trip);
  transaction.set(getSummaryReference(firestore, trip.id), serializeTripSummary(EMPTY_TRIP_SUMMARY));
  transaction.set(getPointerReference(firestore, trip.userId), { tripId: trip.id });
}
