import { getNewZealandDate, getNextRevision } from '../common';
import type { TripEvent } from './tripSchemas';

export interface TripDay<Event> {
  /** A New Zealand calendar date. */
  date: string;
  events: Event[];
}

export function createUpdateEvent(
  fields: Pick<TripEvent, 'id' | 'tripId' | 'text' | 'placeId' | 'photoKey'>,
  now: Date,
): TripEvent {
  return {
    ...fields,
    kind: 'update',
    activityId: null,
    occurredAt: now.toISOString(),
    createdAt: now.toISOString(),
    isRemoved: false,
    revision: getNextRevision(0, now),
  };
}

export function createEventTombstone(event: TripEvent, now: Date): TripEvent {
  return {
    ...event,
    text: null,
    photoKey: null,
    isRemoved: true,
    revision: getNextRevision(event.revision, now),
  };
}

/** Matches a descending Firestore query, which breaks a tie by document id. */
function compareNewestFirst(first: TripEvent, second: TripEvent): number {
  return Date.parse(second.occurredAt) - Date.parse(first.occurredAt) || (first.id < second.id ? 1 : -1);
}

/** Keeps the highest revision of each event, and returns those that are not deleted, newest first. */
export function mergeTripEvents(events: TripEvent[]): TripEvent[] {
  const eventsById = new Map<string, TripEvent>();
  for (const event of events) {
    if (event.revision > (eventsById.get(event.id)?.revision ?? -1)) eventsById.set(event.id, event);
  }
  return [...eventsById.values()].filter((event) => !event.isRemoved).sort(compareNewestFirst);
}

/** Groups consecutive `events` by the New Zealand date on which they occurred. */
export function groupEventsByDay<Event extends { occurredAt: string }>(events: Event[]): TripDay<Event>[] {
  const days: TripDay<Event>[] = [];
  for (const event of events) {
    const date = getNewZealandDate(event.occurredAt);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.events.push(event);
    else days.push({ date, events: [event] });
  }
  return days;
}
