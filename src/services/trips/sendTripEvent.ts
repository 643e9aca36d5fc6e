import { tripEventSchema, type TripEvent } from '@fantail/domain';
import { doc, getDocFromServer, setDoc, type DocumentReference } from 'firebase/firestore';
import type { CoreServices } from '../createCoreServices';
import { hasErrorCode } from '../errors';
import { addFeedEvent, getTripFeedQuery } from './tripFeedQuery';

/** "stored" also covers an event that was already stored or that a higher revision has superseded. */
type CommitResult = { outcome: 'stored'; event: TripEvent } | { outcome: 'tripDeleted' | 'denied' };

function rethrowUnlessDenied(error: unknown): null {
  if (hasErrorCode(error, 'permission-denied')) return null;
  throw error;
}

async function commitEvent(reference: DocumentReference, event: TripEvent): Promise<CommitResult> {
  const isCommitted = await setDoc(reference, event).then(() => true, rethrowUnlessDenied);
  if (isCommitted) return { outcome: 'stored', event };

  // The rules deny a write without a higher revision, and deny even a read once the trip is deleted.
  const snapshot = await getDocFromServer(reference).catch(rethrowUnlessDenied);
  if (snapshot === null) return { outcome: 'tripDeleted' };
  const serverEvent = snapshot.exists() ? tripEventSchema.validateSync(snapshot.data()) : null;
  const isSuperseded = serverEvent !== null && serverEvent.revision >= event.revision;
  return isSuperseded ? { outcome: 'stored', event: serverEvent } : { outcome: 'denied' };
}

/** Writes an event or a tombstone, and applies the server's resulting version to the stored feed. */
export async function sendTripEvent(
  core: CoreServices,
  uid: string,
  event: TripEvent,
): Promise<CommitResult['outcome']> {
  const { firebase, queryStore } = core;
  const reference = doc(firebase.firestore, 'trips', event.tripId, 'events', event.id);
  const result = await commitEvent(reference, { ...event, createdAt: new Date().toISOString() });
  if (result.outcome !== 'stored') return result.outcome;

  const feedQuery = getTripFeedQuery(core, uid, event.tripId);
  await queryStore.updateValue(feedQuery, (feed) => addFeedEvent(feed, result.event));
  return result.outcome;
}
