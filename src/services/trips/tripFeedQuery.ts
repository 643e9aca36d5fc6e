import { mergeTripEvents, tripEventSchema, type TripEvent } from '@fantail/domain';
import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore';
import { array, boolean, object, type InferType } from 'yup';
import type { CoreServices } from '../createCoreServices';
import { hasErrorCode, RejectionError } from '../errors';
import type { FetchedQuery } from '../queries/StoredQuery';
import { getCacheKey, getUserKey } from '../storage/storageKeys';

const FEED_PAGE_SIZE = 50;
const FEED_STALE_TIME_MS = 30_000;

const tripFeedSchema = object({
  /** The newest events, newest first. */
  events: array(tripEventSchema).required(),
  hasOlderEvents: boolean().required(),
  /** The latest deletions. They hide copies that are still in the list queue or on an older page. */
  tombstones: array(tripEventSchema).required(),
});

export type TripFeed = InferType<typeof tripFeedSchema>;
export type EventPage = Omit<TripFeed, 'tombstones'>;

export const EMPTY_TRIP_FEED: TripFeed = { events: [], hasOlderEvents: false, tombstones: [] };

/** Drops `receivedAt`, which only the server uses. */
export function parseTripEvent(snapshot: DocumentSnapshot): TripEvent {
  return tripEventSchema.validateSync(snapshot.data(), { stripUnknown: true });
}

/** Fetches the events that follow `cursorEvent` in newest-first order, or the first page without one. */
export async function fetchEventPage(
  firestore: Firestore,
  tripId: string,
  cursorEvent?: TripEvent,
): Promise<EventPage> {
  const pageQuery = query(
    collection(firestore, 'trips', tripId, 'events'),
    where('isRemoved', '==', false),
    orderBy('occurredAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(cursorEvent ? [startAfter(cursorEvent.occurredAt, cursorEvent.id)] : []),
    limit(FEED_PAGE_SIZE + 1),
  );
  const { docs } = await getDocsFromServer(pageQuery).catch((error: unknown) => {
    throw hasErrorCode(error, 'permission-denied') ? new RejectionError('This trip has been deleted') : error;
  });
  return {
    events: docs.slice(0, FEED_PAGE_SIZE).map(parseTripEvent),
    hasOlderEvents: docs.length > FEED_PAGE_SIZE,
  };
}

/** The first page of a trip's events. Older pages are held in memory only. */
export function getTripFeedQuery(
  { firebase, queryStore }: Pick<CoreServices, 'firebase' | 'queryStore'>,
  uid: string,
  tripId: string,
): FetchedQuery<TripFeed> {
  const storedQuery = { key: getCacheKey(getUserKey(uid, `tripFeed/${tripId}`)), schema: tripFeedSchema };
  return {
    ...storedQuery,
    staleTimeMs: FEED_STALE_TIME_MS,
    async fetchValue() {
      const page = await fetchEventPage(firebase.firestore, tripId);
      return { ...page, tombstones: (await queryStore.loadValue(storedQuery))?.tombstones ?? [] };
    },
  };
}

/** Returns the feed with an acknowledged event or tombstone applied. It stays within one page. */
export function addFeedEvent(feed: TripFeed | null, event: TripEvent): TripFeed {
  const { events, hasOlderEvents, tombstones } = feed ?? { ...EMPTY_TRIP_FEED, hasOlderEvents: true };
  const mergedEvents = mergeTripEvents([...events, event]);
  // An event that predates an incomplete feed belongs to an older page. Storing it would move the page cursor.
  const oldestTime = hasOlderEvents ? (events.at(-1)?.occurredAt ?? '') : '';
  return {
    events: mergedEvents.filter(({ occurredAt }) => occurredAt >= oldestTime).slice(0, FEED_PAGE_SIZE),
    hasOlderEvents: hasOlderEvents || mergedEvents.length > FEED_PAGE_SIZE,
    tombstones: event.isRemoved ? [event, ...tombstones].slice(0, FEED_PAGE_SIZE) : tombstones,
  };
}
