import {
  DEFAULT_DISPLAY_NAME,
  type SharedEvent,
  type SharedTrip,
  type SharedTripRequest,
  type Trip,
  type TripEvent,
  tripSchema,
  type VisitedPlace,
} from '@fantail/domain';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { FunctionContext } from '../common/FunctionContext';
import { readEventPage } from './readEventPage';
import { readPublishedPlaces } from './readPublishedPlaces';
import { parseShareToken } from './shareToken';
import { getVisibleEventsQuery } from './tripReferences';

async function findActiveTrip(firestore: Firestore, shareToken: string): Promise<Trip | null> {
  const query = firestore.collection('trips').where('shareToken', '==', shareToken).limit(1);
  const [snapshot] = (await query.get()).docs;
  return snapshot?.get('active') ? tripSchema.validateSync(snapshot.data()) : null;
}

/**
 * An event's `createdAt` comes from the device's clock, so it is limited to the time of its commit. An event from
 * a clock that was ahead keeps the highest `createdAt`, so `eventSnapshots` must include more than that one.
 */
function getLastHeardAt(trip: Trip, eventSnapshots: QueryDocumentSnapshot[]): string {
  const sentTimesMs = eventSnapshots.map((snapshot) =>
    Math.min(Date.parse(snapshot.get('createdAt')), snapshot.updateTime.toMillis()),
  );
  return new Date(Math.max(Date.parse(trip.updatedAt), ...sentTimesMs)).toISOString();
}

/** A check-off at an unpublished place is left out. An update there is shared without its place. */
function createSharedEvents(
  { mediaBucket }: FunctionContext,
  events: TripEvent[],
  publishedPlaces: VisitedPlace[],
): SharedEvent[] {
  return events.flatMap(({ id, kind, text, occurredAt, placeId, photoKey }) => {
    const place = publishedPlaces.find((candidate) => candidate.id === placeId) ?? null;
    if (kind === 'check_off' && place === null) return [];
    const photoUrl = photoKey === null ? null : mediaBucket.getPublicUrl(photoKey);
    return [{ id, kind, text, occurredAt, place, photoUrl }];
  });
}

/** Returns what a follower may see, or null for a stopped, replaced, deleted or unknown token. */
export async function readSharedTrip(
  context: FunctionContext,
  { token, cursor }: SharedTripRequest,
): Promise<SharedTrip | null> {
  const { firestore } = context;
  const shareToken = parseShareToken(token);
  const trip = shareToken === null ? null : await findActiveTrip(firestore, shareToken);
  if (!trip) return null;

  const [traveller, { events, nextCursor, snapshots }, lastSentEvent] = await Promise.all([
    firestore.doc(`users/${trip.userId}`).get(),
    readEventPage(firestore, trip.id, cursor),
    getVisibleEventsQuery(firestore, trip.id).orderBy('createdAt', 'desc').limit(1).get(),
  ]);
  const visitedPlaces = await readPublishedPlaces(firestore, trip.id, events);
  return {
    title: trip.title,
    travellerName: traveller.get('displayName') ?? DEFAULT_DISPLAY_NAME,
    startedAt: trip.startedAt,
    lastHeardAt: getLastHeardAt(trip, [...lastSentEvent.docs, ...snapshots]),
    noSignalUntilDate: trip.noSignalUntilDate,
    visitedPlaces,
    events: createSharedEvents(context, events, visitedPlaces),
    nextCursor,
  };
}
