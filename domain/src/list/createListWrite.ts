import { getNewZealandDate, getNewZealandInstant, getNextRevision } from '../common';
import type { Trip, TripEvent } from '../trips/tripSchemas';
import type { ListItem, ListTarget, ListWrite } from './listSchemas';
import { getListItemId } from './listTargets';

type StateFields = Pick<ListItem, 'state' | 'doneAt' | 'tripId'>;

const TODO_STATE: StateFields = { state: 'todo', doneAt: null, tripId: null };
const NOON_MINUTE_OF_DAY = 12 * 60;

/** Returns an item whose revisions are all 0, so that its default values never replace stored ones. */
export function createListItem(target: ListTarget, userId: string, position: number, now: Date): ListItem {
  return {
    id: getListItemId(target),
    userId,
    placeId: target.placeId,
    activityId: target.activityId,
    isCommunityActivity: target.isCommunityActivity,
    title: target.title,
    createdAt: now.toISOString(),
    isRemoved: false,
    removalRevision: 0,
    ...TODO_STATE,
    stateRevision: 0,
    position,
    positionRevision: 0,
    note: '',
    noteRevision: 0,
  };
}

function setRemoved(item: ListItem, isRemoved: boolean, now: Date): ListItem {
  return { ...item, isRemoved, removalRevision: getNextRevision(item.removalRevision, now) };
}

function setState(item: ListItem, { state, doneAt, tripId }: StateFields, now: Date): ListItem {
  return { ...item, state, doneAt, tripId, stateRevision: getNextRevision(item.stateRevision, now) };
}

/** Returns the event for a trip that `item` joins, the tombstone for a trip that it leaves, or null. */
function createTripEvent(previousItem: ListItem, item: ListItem, now: Date): TripEvent | null {
  const tripId = item.tripId ?? previousItem.tripId;
  if (tripId === null || item.tripId === previousItem.tripId) return null;
  const isRemoved = item.tripId === null;
  return {
    id: item.id,
    tripId,
    kind: 'check_off',
    placeId: item.placeId,
    activityId: item.activityId,
    text: item.activityId === null || isRemoved ? null : item.title,
    photoKey: null,
    occurredAt: item.doneAt ?? now.toISOString(),
    createdAt: now.toISOString(),
    isRemoved,
    revision: item.stateRevision,
  };
}

export function createAddWrite(item: ListItem, now: Date): ListWrite {
  return { action: 'add', item: setRemoved(item, false, now), tripEvent: null };
}

export function createCheckOffWrite(
  previousItem: ListItem,
  activeTripId: string | null,
  now: Date,
): ListWrite {
  const doneState: StateFields = { state: 'done', doneAt: now.toISOString(), tripId: activeTripId };
  const item = setState(setRemoved(previousItem, false, now), doneState, now);
  return { action: 'checkOff', item, tripEvent: createTripEvent(previousItem, item, now) };
}

export function createUncheckWrite(previousItem: ListItem, now: Date): ListWrite {
  const item = setState(previousItem, TODO_STATE, now);
  return { action: 'uncheck', item, tripEvent: createTripEvent(previousItem, item, now) };
}

/** `trip` is the trip that the item's check-off joined. A `visitDate` before its start removes the event. */
export function createVisitDateWrite(
  previousItem: ListItem,
  visitDate: string,
  trip: Pick<Trip, 'startedAt'> | undefined,
  now: Date,
): ListWrite {
  const isBeforeTrip = trip !== undefined && visitDate < getNewZealandDate(trip.startedAt);
  const doneAt = getNewZealandInstant(visitDate, NOON_MINUTE_OF_DAY).toISOString();
  const item = setState(
    previousItem,
    { state: 'done', doneAt, tripId: isBeforeTrip ? null : previousItem.tripId },
    now,
  );
  return { action: 'setVisitDate', item, tripEvent: createTripEvent(previousItem, item, now) };
}

export function createMoveWrite(item: ListItem, position: number, now: Date): ListWrite {
  const positionRevision = getNextRevision(item.positionRevision, now);
  return { action: 'move', item: { ...item, position, positionRevision }, tripEvent: null };
}

export function createNoteWrite(item: ListItem, note: string, now: Date): ListWrite {
  const noteRevision = getNextRevision(item.noteRevision, now);
  return { action: 'setNote', item: { ...item, note, noteRevision }, tripEvent: null };
}

/** Removal also resets the state, so that an item added again starts in To Do. */
export function createRemoveWrite(previousItem: ListItem, now: Date): ListWrite {
  const item = setState(setRemoved(previousItem, true, now), TODO_STATE, now);
  return { action: 'remove', item, tripEvent: createTripEvent(previousItem, item, now) };
}

/** Reverts a removal or an un-check: `currentItem` returns to the list with the state of `earlierItem`. */
export function createRestoreWrite(currentItem: ListItem, earlierItem: ListItem, now: Date): ListWrite {
  const item = setState(setRemoved(currentItem, false, now), earlierItem, now);
  return { action: 'restore', item, tripEvent: createTripEvent(currentItem, item, now) };
}
