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
import type { Firestore } from 'firebase-admin/firestore';
import { isAccountDeleted } from '../common/accountTombstone';
import type { FunctionContext } from '../common/FunctionContext';
import { readEventPage } from './readEventPage';
import { parseShareToken } from './shareToken';
import { getVisitedPlaces } from './summary/getVisitedPlaces';
import { refreshTripSummary } from './summary/refreshTripSummary';

async function findActiveTrip(firestore: Firestore, shareToken: string): Promise<Trip | null> {
  const query = firestore.collection('trips').where('shareToken', '==', shareToken).limit(1);
  const [snapshot] = (await query.get()).docs;
  return snapshot?.get('active') ? tripSchema.validateSync(snapshot.data()) : null;
}

/** Returns null for a deleted account, whose trips exist until its deletion job has run. */
async function readTravellerName(firestore: Firestore, uid: string): Promise<string | null> {
  const profile = await firestore.doc(`users/${uid}`).get();
  if (profile.exists) return profile.get('displayName');
  return (await isAccountDeleted(firestore, uid)) ? null : DEFAULT_DISPLAY_NAME;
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

  const [summary, travellerName, { events, nextCursor }] = await Promise.all([
    refreshTripSummary(context, trip.id),
    readTravellerName(firestore, trip.userId),
    readEventPage(firestore, trip.id, cursor),
  ]);
  if (travellerName === null) return null;

  const visitedPlaces = getVisitedPlaces(summary);
  return {
    title: trip.title,
    travellerName,
    startedAt: trip.startedAt,
    lastHeardAt: new Date(Math.max(Date.parse(trip.updatedAt), summary.lastSentTimeMs)).toISOString(),
    noSignalUntilDate: trip.noSignalUntilDate,
    visitedPlaces,
    events: createSharedEvents(context, events, visitedPlaces),
    nextCursor,
  };
}
