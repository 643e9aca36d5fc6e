import { getNewZealandDate, getNewZealandInstant, getNextRevision } from '../common';
import type { Trip } from '../trips/tripSchemas';
import { createCheckOffEvent, createCheckOffTombstone } from './checkOffEvents';
import type { ListAction, ListItem, ListTarget, ListWrite } from './listSchemas';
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

function createStateWrite(action: ListAction, previousItem: ListItem, item: ListItem, now: Date): ListWrite {
  const tripEvent =
    createCheckOffEvent(previousItem, item, now) ?? createCheckOffTombstone(previousItem, item, now);
  return { action, item, tripEvent };
}

/** Both groups get one revision, so that no merge of two devices' changes gives a removed item that is done. */
function setRemovalAndState(
  item: ListItem,
  isRemoved: boolean,
  { state, doneAt, tripId }: StateFields,
  now: Date,
): ListItem {
  const revision = getNextRevision(Math.max(item.removalRevision, item.stateRevision), now);
  return { ...item, isRemoved, removalRevision: revision, state, doneAt, tripId, stateRevision: revision };
}

export function createAddWrite(item: ListItem, now: Date): ListWrite {
  const removalRevision = getNextRevision(item.removalRevision, now);
  return { action: 'add', item: { ...item, isRemoved: false, removalRevision }, tripEvent: null };
}

export function createCheckOffWrite(item: ListItem, activeTripId: string | null, now: Date): ListWrite {
  const doneState: StateFields = { state: 'done', doneAt: now.toISOString(), tripId: activeTripId };
  return createStateWrite('checkOff', item, setRemovalAndState(item, false, doneState, now), now);
}

export function createUncheckWrite(item: ListItem, now: Date): ListWrite {
  const stateRevision = getNextRevision(item.stateRevision, now);
  return createStateWrite('uncheck', item, { ...item, ...TODO_STATE, stateRevision }, now);
}

/** `trip` is the trip that the item's check-off joined. A `visitDate` before its start removes the event. */
export function createVisitDateWrite(
  item: ListItem,
  visitDate: string,
  trip: Pick<Trip, 'startedAt'> | undefined,
  now: Date,
): ListWrite {
  const isBeforeTrip = trip !== undefined && visitDate < getNewZealandDate(trip.startedAt);
  const doneAt = getNewZealandInstant(visitDate, NOON_MINUTE_OF_DAY).toISOString();
  const doneState: StateFields = { state: 'done', doneAt, tripId: isBeforeTrip ? null : item.tripId };
  return createStateWrite('setVisitDate', item, setRemovalAndState(item, false, doneState, now), now);
}

/** The item stays checked off. */
export function createRemoveFromTripWrite(item: ListItem, now: Date): ListWrite {
  const doneState: StateFields = { state: 'done', doneAt: item.doneAt, tripId: null };
  return createStateWrite('removeFromTrip', item, setRemovalAndState(item, false, doneState, now), now);
}

export function createMoveWrite(item: ListItem, position: number, now: Date): ListWrite {
  const positionRevision = getNextRevision(item.positionRevision, now);
  return { action: 'move', item: { ...item, position, positionRevision }, tripEvent: null };
}

export function createNoteWrite(item: ListItem, note: string, now: Date): ListWrite {
  const noteRevision = getNextRevision(item.noteRevision, now);
  return {
    action: 'setNote',
    item: { ...item, note, noteRevision },
    tripEvent: null,
    previousNote: item.note,
  };
}

/** Removal also resets the state, so that an item added again starts in To Do. */
export function createRemoveWrite(item: ListItem, now: Date): ListWrite {
  return createStateWrite('remove', item, setRemovalAndState(item, true, TODO_STATE, now), now);
}

/** Reverts a removal or an un-check: `item` returns to the list with the state of `earlierItem`. */
export function createRestoreWrite(item: ListItem, earlierItem: ListItem, now: Date): ListWrite {
  return createStateWrite('restore', item, setRemovalAndState(item, false, earlierItem, now), now);
}
