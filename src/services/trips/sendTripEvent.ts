import type { TripEvent } from '@fantail/domain';
import { doc, getDocFromServer, serverTimestamp, setDoc, type DocumentReference } from 'firebase/firestore';
import type { CoreServices } from '../createCoreServices';
import { hasErrorCode, RejectionError, WRITE_DENIED_MESSAGE } from '../errors';
import { addFeedEvent, getTripFeedQuery, parseTripEvent } from './tripFeedQuery';

function rethrowUnlessDenied(error: unknown): null {
  if (hasErrorCode(error, 'permission-denied')) return null;
  throw error;
}

/** Resolves with the server's version of the event, which can be newer, or with null when its trip is deleted. */
async function commitEvent(reference: DocumentReference, event: TripEvent): Promise<TripEvent | null> {
  const isCommitted = await setDoc(reference, { ...event, receivedAt: serverTimestamp() }).then(
    () => true,
    rethrowUnlessDenied,
  );
  if (isCommitted) return event;

  // The rules deny a write without a higher revision, and deny even a read once the trip is deleted.
  const snapshot = await getDocFromServer(reference).catch(rethrowUnlessDenied);
  if (snapshot === null) return null;
  if (snapshot.get('revision') >= event.revision) return parseTripEvent(snapshot);
  throw new RejectionError(WRITE_DENIED_MESSAGE);
}

/** Writes an event or a tombstone and updates the stored feed. A repeated or superseded write is also "stored". */
export async function sendTripEvent(
  core: CoreServices,
  uid: string,
  event: TripEvent,
): Promise<'stored' | 'tripDeleted'> {
  const { firebase, queryStore } = core;
  const reference = doc(firebase.firestore, 'trips', event.tripId, 'events', event.id);
  const serverEvent = await commitEvent(reference, { ...event, createdAt: new Date().toISOString() });
  if (serverEvent === null) return 'tripDeleted';

  const feedQuery = getTripFeedQuery(core, uid, event.tripId);
  await queryStore.updateValue(feedQuery, (feed) => addFeedEvent(feed, serverEvent));
  return 'stored';
}
