import type { FunctionContext } from '../common/FunctionContext';
import { processQueryPages } from '../common/processQueryPages';
import { deleteEventPhoto } from './eventPhotos';
import { getEventCollection, getTripReference } from './tripReferences';

/** Deletes the photos and subcollections of a deleted trip. The photos go first, because the events name them. */
export async function purgeTrip(context: FunctionContext, tripId: string): Promise<void> {
  const { firestore } = context;
  await processQueryPages(getEventCollection(firestore, tripId).where('photoKey', '>', ''), (events) =>
    Promise.all(events.map((event) => deleteEventPhoto(context, event.ref.path, event.get('photoKey')))),
  );
  await firestore.recursiveDelete(getTripReference(firestore, tripId));
}
