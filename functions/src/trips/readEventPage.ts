import { tripEventSchema, type TripEvent } from '@fantail/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getEventCollection } from './tripReferences';

const MAX_PAGE_EVENT_COUNT = 20;
/** HTML escaping can turn one character into six bytes. This limit keeps any page under 100 kB. */
const MAX_PAGE_TEXT_LENGTH = 6000;

/** A cursor holds no document id, because a check-off's id can be that of an unpublished place. */
interface Cursor {
  occurredAt: string;
  /** The number of events with the same `occurredAt` on earlier pages. */
  offset: number;
}

interface EventPage {
  events: TripEvent[];
  nextCursor: string | null;
}

function parseCursor(text: string | null): Cursor | null {
  const match = /^([\d:.TZ-]{24})_(\d{1,3})$/.exec(text ?? '');
  return match?.[1] ? { occurredAt: match[1], offset: Number(match[2]) } : null;
}

function formatNextCursor(cursor: Cursor | null, events: TripEvent[], { occurredAt }: TripEvent): string {
  const earlierOffset = cursor?.occurredAt === occurredAt ? cursor.offset : 0;
  return `${occurredAt}_${earlierOffset + events.filter((event) => event.occurredAt === occurredAt).length}`;
}

function selectPageEvents(candidates: TripEvent[]): TripEvent[] {
  let textLength = 0;
  return candidates.slice(0, MAX_PAGE_EVENT_COUNT).filter((event) => {
    textLength += event.text?.length ?? 0;
    return textLength <= MAX_PAGE_TEXT_LENGTH;
  });
}

/** Returns the events from `cursorText` on, newest first. A missing or malformed cursor gives the first page. */
export async function readEventPage(
  firestore: Firestore,
  tripId: string,
  cursorText: string | null,
): Promise<EventPage> {
  const cursor = parseCursor(cursorText);
  const orderedEvents = getEventCollection(firestore, tripId)
    .where('isRemoved', '==', false)
    .orderBy('occurredAt', 'desc');
  const query = cursor ? orderedEvents.startAt(cursor.occurredAt).offset(cursor.offset) : orderedEvents;
  const snapshot = await query.limit(MAX_PAGE_EVENT_COUNT + 1).get();
  const candidates = snapshot.docs.map((document) => tripEventSchema.validateSync(document.data()));
  const events = selectPageEvents(candidates);
  const nextEvent = candidates[events.length];
  return { events, nextCursor: nextEvent ? formatNextCursor(cursor, events, nextEvent) : null };
}
