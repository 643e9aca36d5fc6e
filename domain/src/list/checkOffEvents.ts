import type { TripEvent } from '../trips/tripSchemas';
import type { ListItem } from './listSchemas';

function createEvent(item: ListItem, tripId: string, now: Date): TripEvent {
  return {
    id: item.id,
    tripId,
    kind: 'check_off',
    placeId: item.placeId,
    activityId: item.activityId,
    text: item.activityId === null ? null : item.title,
    photoKey: null,
    occurredAt: item.doneAt ?? now.toISOString(),
    createdAt: now.toISOString(),
    isRemoved: false,
    revision: item.stateRevision,
  };
}

/** Returns the event for the trip that `item` is in and `previousItem` is not, or null. */
export function createCheckOffEvent(previousItem: ListItem, item: ListItem, now: Date): TripEvent | null {
  if (item.tripId === null || item.tripId === previousItem.tripId) return null;
  return createEvent(item, item.tripId, now);
}

/** Returns the tombstone for the trip that `previousItem` is in and `item` is not, or null. */
export function createCheckOffTombstone(previousItem: ListItem, item: ListItem, now: Date): TripEvent | null {
  if (previousItem.tripId === null || previousItem.tripId === item.tripId) return null;
  return { ...createEvent(item, previousItem.tripId, now), text: null, isRemoved: true };
}
