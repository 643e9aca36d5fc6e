import type { StartTripRequest, Trip } from '@fantail/domain';
import { HttpsError } from 'firebase-functions/v2/https';
import { requireUser } from '../common/authorization';
import type { CallRequest } from '../common/createCallable';
import type { FunctionContext } from '../common/FunctionContext';
import { getDeletionJobReference } from '../deletion/deletionJobs';
import { createTrip, writeNewTrip } from './createTrip';
import { getStopFields } from './stopTrip';
import { parseOwnedTrip } from './parseOwnedTrip';
import { getPointerReference, getTripReference } from './tripReferences';

/** Bounds the list of trips that the app stores. */
const MAX_TRIP_COUNT = 100;

export async function startTrip(
  context: FunctionContext,
  { data: { tripId, title, pendingStop }, caller }: CallRequest<StartTripRequest>,
): Promise<Trip> {
  const { firestore } = context;
  const uid = await requireUser(context, caller);
  const now = context.getNow();
  const tripCount = (await firestore.collection('trips').where('userId', '==', uid).count().get()).data()
    .count;
  const tripReference = getTripReference(firestore, tripId);
  // Every start reads and writes this document, which serializes one user's concurrent starts.
  const pointerReference = getPointerReference(firestore, uid);

  return firestore.runTransaction(async (transaction) => {
    const latestTripId: unknown = (await transaction.get(pointerReference)).get('tripId');
    const existingTrip = parseOwnedTrip(await transaction.get(tripReference), uid);
    if (existingTrip) return existingTrip;
    // A new trip with this id would inherit the deleted trip's events, and then be purged with them.
    const deletionJob = await transaction.get(
      getDeletionJobReference(firestore, { kind: 'trip', targetId: tripId }),
    );
    if (deletionJob.exists) throw new HttpsError('failed-precondition', 'This trip has been deleted');
    if (tripCount >= MAX_TRIP_COUNT) {
      throw new HttpsError(
        'resource-exhausted',
        `You have ${MAX_TRIP_COUNT} trips. Delete a past one first.`,
      );
    }

    const latestTrip =
      typeof latestTripId === 'string'
        ? parseOwnedTrip(await transaction.get(getTripReference(firestore, latestTripId)), uid)
        : null;
    if (latestTrip?.active) {
      if (pendingStop?.tripId !== latestTrip.id) {
        throw new HttpsError(
          'failed-precondition',
          `You’re already sharing ${latestTrip.title}. Stop it first.`,
        );
      }
      transaction.update(
        getTripReference(firestore, latestTrip.id),
        getStopFields(latestTrip, pendingStop, now),
      );
    }

    const trip = createTrip({ id: tripId, userId: uid, title }, now);
    writeNewTrip(firestore, transaction, trip);
    return trip;
  });
}
