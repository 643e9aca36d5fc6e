import { createUpdateEvent, type Trip, type TripEvent } from '@fantail/domain';
import { randomUUID } from 'node:crypto';
import { createTrip, writeNewTrip } from '../../functions/src/trips/createTrip';
import { syncVisitedPlace } from '../../functions/src/trips/syncVisitedPlace';
import type { EmulatorAdmin } from './emulatorAdmin';
import { getPlace } from './getPlace';

/** An event with `text` is an update. One without is a check-off of the place `slug`. */
export type SeedEvent = { slug?: string } & Partial<TripEvent>;

export type SeedTrip = Partial<Trip> & { events?: SeedEvent[] };

function createSeedEvent(tripId: string, { slug, ...fields }: SeedEvent): TripEvent {
  const placeId = slug ? getPlace(slug).id : null;
  const occurredAt = new Date(fields.occurredAt ?? Date.now());
  const update = createUpdateEvent(
    { id: randomUUID(), tripId, placeId, text: null, photoKey: null },
    occurredAt,
  );
  if (placeId === null || fields.text) return { ...update, ...fields };
  return { ...update, id: placeId, kind: 'check_off', ...fields };
}

/** Writes a trip with its events and its place summary. */
export async function seedTrip(
  { firestore }: Pick<EmulatorAdmin, 'firestore'>,
  uid: string,
  { events: seedEvents = [], ...fields }: SeedTrip = {},
): Promise<Trip> {
  const trip = {
    ...createTrip({ id: randomUUID(), userId: uid, title: 'Summer in the south' }, new Date()),
    ...fields,
  };
  const events = seedEvents.map((seedEvent) => createSeedEvent(trip.id, seedEvent));
  await firestore.runTransaction(async (transaction) => {
    writeNewTrip(firestore, transaction, trip);
    events.forEach((event) => transaction.set(firestore.doc(`trips/${trip.id}/events/${event.id}`), event));
  });
  for (const placeId of new Set(events.flatMap((event) => event.placeId ?? []))) {
    await syncVisitedPlace(firestore, trip.id, placeId);
  }
  return trip;
}
