import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { FunctionContext } from '../common/FunctionContext';
import { deleteEventPhoto, syncEventPhoto } from './eventPhotos';
import { syncVisitedPlace } from './syncVisitedPlace';
import { getTripReference } from './tripReferences';

interface EventChange {
  before: DocumentSnapshot;
  after: DocumentSnapshot;
}

function getAffectedValues({ before, after }: EventChange, field: 'photoKey' | 'placeId'): string[] {
  return [...new Set<unknown>([before.get(field), after.get(field)])].filter(
    (value) => typeof value === 'string',
  );
}

/**
 * Updates the photos and the trip summary after an event is written. Invocations can repeat and arrive out of
 * order, so `change` only selects what to update; the current documents determine the result.
 */
export async function syncTripEvent(
  context: FunctionContext,
  tripId: string,
  change: EventChange,
): Promise<void> {
  const { firestore } = context;
  const eventReference = firestore.doc(change.after.ref.path);
  const photoKeys = getAffectedValues(change, 'photoKey');
  const trip = await getTripReference(firestore, tripId).get();

  if (!trip.exists) {
    // An event that commits during its trip's deletion can outlive the trip.
    if (change.after.exists) await eventReference.delete();
    await Promise.all(photoKeys.map((key) => deleteEventPhoto(context, eventReference.path, key)));
    return;
  }
  await Promise.all([
    ...photoKeys.map((key) => syncEventPhoto(context, eventReference, { key, ownerId: trip.get('userId') })),
    ...getAffectedValues(change, 'placeId').map((placeId) => syncVisitedPlace(firestore, tripId, placeId)),
  ]);
}
