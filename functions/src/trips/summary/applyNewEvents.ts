import { Timestamp, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { FunctionContext } from '../../common/FunctionContext';
import { getEventCollection } from '../tripReferences';
import type { TripSummary } from './tripSummary';

/**
 * A server timestamp is the time of the request, which precedes its commit. The cursor stays this far behind the
 * present, so that it cannot pass an event that has not committed yet.
 */
const CURSOR_DELAY_MS = 2 * 60_000;

/** An event's `createdAt` comes from the device's clock, so it is limited to the time of its commit. */
function getSentTimeMs(event: QueryDocumentSnapshot): number {
  return Math.min(Date.parse(event.get('createdAt')), event.updateTime.toMillis());
}

/** Returns `summary` with the events and tombstones that were received after its cursor. */
export async function applyNewEvents(
  { firestore, getNow }: FunctionContext,
  tripId: string,
  summary: TripSummary,
): Promise<TripSummary> {
  const maxCursorTimeMs = getNow().getTime() - CURSOR_DELAY_MS;
  const { docs: events } = await getEventCollection(firestore, tripId)
    .where('receivedAt', '>', Timestamp.fromMillis(summary.cursorTimeMs))
    .get();

  const eventIds = new Set(events.map(({ id }) => id));
  const newVisits = events
    .filter((event) => !event.get('isRemoved') && event.get('placeId') !== null)
    .map((event) => ({
      eventId: event.id,
      placeId: event.get('placeId'),
      occurredAt: event.get('occurredAt'),
    }));
  const cursorTimesMs = events
    .map((event): number => event.get('receivedAt').toMillis())
    .filter((timeMs) => timeMs <= maxCursorTimeMs);
  return {
    ...summary,
    cursorTimeMs: Math.max(summary.cursorTimeMs, ...cursorTimesMs),
    lastSentTimeMs: Math.max(summary.lastSentTimeMs, ...events.map(getSentTimeMs)),
    visits: [...summary.visits.filter(({ eventId }) => !eventIds.has(eventId)), ...newVisits],
  };
}
