import { randomUUID } from 'node:crypto';
import { getEmulatorAdmin } from '../../dev/seed/emulatorAdmin';
import { getPlace } from '../../dev/seed/getPlace';
import { seedTrip } from '../../dev/seed/seedTrip';
import { deleteTrip } from '../../functions/src/trips/deleteTrip';
import { deleteUserTrips } from '../../functions/src/trips/deleteUserTrips';
import { syncTripEvent } from '../../functions/src/trips/syncTripEvent';
import { createIsolatedProjectId } from '../support/admin';
import { createTestContext } from '../support/createTestContext';
import { createTestUpload } from '../support/uploads';

jest.mock('firebase-functions/logger');

const { firestore } = getEmulatorAdmin(createIsolatedProjectId());
const context = createTestContext({ firestore });
const place = getPlace('piha');
const TOMBSTONE_FIELDS = { isRemoved: true, photoKey: null };

beforeAll(() => firestore.doc(`places/${place.id}`).set(place));

/** Creates a trip and an upload. `writeEvent` resolves with the change that the trigger would receive. */
async function createFixture() {
  const uid = randomUUID();
  const { id: tripId } = await seedTrip(context, uid);
  const photoKey = await createTestUpload(context, uid);
  const eventReference = firestore.doc(`trips/${tripId}/events/${randomUUID()}`);

  async function writeEvent(fields = {}, reference = eventReference) {
    const before = await reference.get();
    await reference.set({
      placeId: place.id,
      photoKey,
      occurredAt: '2027-01-04T00:00:00.000Z',
      isRemoved: false,
      ...fields,
    });
    return { before, after: await reference.get() };
  }

  return {
    uid,
    tripId,
    eventReference,
    uploadReference: firestore.doc(`uploads/${photoKey}`),
    writeEvent,
    hasPhoto: () => context.mediaBucket.hasObject(photoKey),
    readVisitedPlaces: async () =>
      (await firestore.doc(`trips/${tripId}/summaries/places`).get()).get('visitedPlaces'),
  };
}

test('marks the photo of an event as attached', async () => {
  const { tripId, writeEvent, uploadReference, eventReference } = await createFixture();

  await syncTripEvent(context, tripId, await writeEvent());

  expect((await uploadReference.get()).data()).toMatchObject({
    attachedTo: eventReference.path,
    removableAt: null,
  });
});

test('removes the photo and the place of a deleted event', async () => {
  const { tripId, writeEvent, hasPhoto, readVisitedPlaces } = await createFixture();
  await syncTripEvent(context, tripId, await writeEvent());

  await syncTripEvent(context, tripId, await writeEvent(TOMBSTONE_FIELDS));

  expect(await hasPhoto()).toBe(false);
  expect(await readVisitedPlaces()).toEqual({});
});

test('gives the same result when the creation is handled after the deletion', async () => {
  const { tripId, writeEvent, hasPhoto, readVisitedPlaces } = await createFixture();
  const creation = await writeEvent();
  await syncTripEvent(context, tripId, await writeEvent(TOMBSTONE_FIELDS));

  await syncTripEvent(context, tripId, creation);

  expect(await hasPhoto()).toBe(false);
  expect(await readVisitedPlaces()).toEqual({});
});

test('keeps a place that another event still names', async () => {
  const { tripId, writeEvent, eventReference, readVisitedPlaces } = await createFixture();
  await writeEvent({ occurredAt: '2027-01-06T00:00:00.000Z', photoKey: null }, eventReference.parent.doc());
  await syncTripEvent(context, tripId, await writeEvent());

  await syncTripEvent(context, tripId, await writeEvent(TOMBSTONE_FIELDS));

  expect((await readVisitedPlaces())[place.id]).toMatchObject({ firstVisitedAt: '2027-01-06T00:00:00.000Z' });
});

test('keeps a photo that a post uses', async () => {
  const { tripId, writeEvent, uploadReference, hasPhoto } = await createFixture();
  await uploadReference.update({ attachedTo: 'posts/other' });
  await syncTripEvent(context, tripId, await writeEvent());

  await syncTripEvent(context, tripId, await writeEvent(TOMBSTONE_FIELDS));

  expect(await hasPhoto()).toBe(true);
});

test('deleteTrip removes the trip, its subcollections and its photos', async () => {
  const { uid, tripId, writeEvent, hasPhoto } = await createFixture();
  await syncTripEvent(context, tripId, await writeEvent());

  await deleteTrip(context, { caller: { uid, role: 'traveller' }, data: { tripId } });

  expect((await firestore.doc(`trips/${tripId}`).get()).exists).toBe(false);
  expect(await firestore.doc(`trips/${tripId}`).listCollections()).toEqual([]);
  expect(await hasPhoto()).toBe(false);
});

test('removes an event that committed during the deletion of its trip', async () => {
  const { uid, tripId, writeEvent, eventReference, hasPhoto } = await createFixture();
  await deleteUserTrips(context, uid);

  await syncTripEvent(context, tripId, await writeEvent());

  expect((await eventReference.get()).exists).toBe(false);
  expect(await hasPhoto()).toBe(false);
});
