import { FieldPath, FieldValue, type Firestore } from 'firebase-admin/firestore';
import { readVisitedPlace } from './readVisitedPlace';
import { getSummaryReference, getVisibleEventsQuery } from './tripReferences';

/**
 * Recomputes one place's entry in the trip summary from the current events, so that repeated and reordered
 * trigger invocations give the same result. The summary lets the page draw the whole route with one read.
 */
export async function syncVisitedPlace(firestore: Firestore, tripId: string, placeId: string): Promise<void> {
  const summaryReference = getSummaryReference(firestore, tripId);
  // Read outside the transaction, so that events at different places do not contend for the summary's lock.
  if (!(await summaryReference.get()).exists) return;

  const placeEvents = getVisibleEventsQuery(firestore, tripId).where('placeId', '==', placeId).limit(1);
  await firestore.runTransaction(async (transaction) => {
    const [firstEvent] = (await transaction.get(placeEvents.orderBy('occurredAt', 'asc'))).docs;
    const [lastEvent] = (await transaction.get(placeEvents.orderBy('occurredAt', 'desc'))).docs;
    const visitedPlace =
      firstEvent &&
      lastEvent &&
      (await readVisitedPlace(firestore, placeId, {
        firstVisitedAt: firstEvent.get('occurredAt'),
        lastVisitedAt: lastEvent.get('occurredAt'),
      }));
    transaction.update(
      summaryReference,
      new FieldPath('visitedPlaces', placeId),
      visitedPlace ?? FieldValue.delete(),
    );
  });
}
