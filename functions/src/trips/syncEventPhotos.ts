import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { FunctionContext } from '../common/FunctionContext';
import { deleteEventPhoto, syncEventPhoto } from './eventPhotos';
import { getTripReference } from './tripReferences';

interface EventChange {
  before: DocumentSnapshot;
  after: DocumentSnapshot;
}

/**
 * Attaches or deletes the photo of a written event. Invocations can repeat and arrive out of order, so `before` and
 * `after` only select the photos; the current documents determine the result.
 */
export async function syncEventPhotos(
  context: FunctionContext,
  tripId: string,
  { before, after }: EventChange,
): Promise<void> {
  const { firestore } = context;
  const photoKeys = [...new Set<unknown>([before.get('photoKey'), after.get('photoKey')])].filter(
    (key) => typeof key === 'string',
  );
  if (photoKeys.length === 0) return;

  const eventReference = firestore.doc(after.ref.path);
  const trip = await getTripReference(firestore, tripId).get();
  await Promise.all(
    photoKeys.map((key) =>
      trip.exists
        ? syncEventPhoto(context, eventReference, { key, ownerId: trip.get('userId') })
        : deleteEventPhoto(context, eventReference.path, key),
    ),
  );
}
