import { createUpdateEvent, type Trip, type TripEvent } from '@fantail/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { createTrip, writeNewTrip } from '../../functions/src/trips/createTrip';
import { getEventCollection } from '../../functions/src/trips/tripReferences';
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

/** Writes one event or tombstone as the app does, so the server receives it now. */
export async function seedTripEvent(
  { firestore }: Pick<EmulatorAdmin, 'firestore'>,
  tripId: string,
  seedEvent: SeedEvent,
): Promise<TripEvent> {
  const event = createSeedEvent(tripId, seedEvent);
  await getEventCollection(firestore, tripId)
    .doc(event.id)
    .set({ ...event, receivedAt: FieldValue.serverTimestamp() });
  return event;
}

/** Writes a trip with its events. Each was received at its `createdAt`, or now if that is in the future. */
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
    for (const event of events) {
      const receivedAt = new Date(Math.min(Date.parse(event.createdAt), Date.now()));
      transaction.set(getEventCollection(firestore, trip.id).doc(event.id), { ...event, receivedAt });
    }
  });
  return trip;
}
