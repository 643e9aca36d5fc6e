import { randomUUID } from 'node:crypto';
import { countOperations } from '../../dev/benchmark/server/countOperations';
import { seedTrip, seedTripEvent } from '../../dev/seed/seedTrip';
import { deleteOwnTrip } from '../../functions/src/trips/deleteTrip';
import { syncEventPhotos } from '../../functions/src/trips/syncEventPhotos';
import { createTestUpload } from '../support/uploads';
import { createIsolatedContext } from './testContexts';

jest.mock('firebase-functions/logger');

const context = createIsolatedContext();
const { firestore } = context;
const TOMBSTONE_FIELDS = { isRemoved: true, photoKey: null };

/** Creates a trip and an upload. `writeEvent` resolves with the change that the trigger would receive. */
async function createFixture() {
  const uid = randomUUID();
  const { id: tripId } = await seedTrip(context, uid);
  const photoKey = await createTestUpload(context, uid);
  const eventReference = firestore.doc(`trips/${tripId}/events/${randomUUID()}`);

  async function writeEvent(fields = {}) {
    const before = await eventReference.get();
    await seedTripEvent(context, tripId, { id: eventReference.id, photoKey, ...fields });
    return { before, after: await eventReference.get() };
  }

  return {
    uid,
    tripId,
    eventReference,
    uploadReference: firestore.doc(`uploads/${photoKey}`),
    writeEvent,
    hasPhoto: () => context.mediaBucket.hasObject(photoKey),
  };
}

test('reads and writes nothing for a check-off', async () => {
  const { tripId, writeEvent } = await createFixture();
  const change = await writeEvent({ slug: 'piha', photoKey: null });

  const counts = await countOperations(() => syncEventPhotos(context, tripId, change));

  expect(counts).toEqual({ readCount: 0, writeCount: 0 });
});

test('marks the photo of an event as attached', async () => {
  const { tripId, writeEvent, uploadReference, eventReference } = await createFixture();

  await syncEventPhotos(context, tripId, await writeEvent());

  expect((await uploadReference.get()).data()).toMatchObject({
    attachedTo: eventReference.path,
    removableAt: null,
  });
});

test('deletes the photo of a deleted event', async () => {
  const { tripId, writeEvent, hasPhoto } = await createFixture();
  await syncEventPhotos(context, tripId, await writeEvent());

  await syncEventPhotos(context, tripId, await writeEvent(TOMBSTONE_FIELDS));

  expect(await hasPhoto()).toBe(false);
});

test('gives the same result when the creation is handled after the deletion', async () => {
  const { tripId, writeEvent, hasPhoto, uploadReference } = await createFixture();
  const creation = await writeEvent();
  await syncEventPhotos(context, tripId, await writeEvent(TOMBSTONE_FIELDS));

  await syncEventPhotos(context, tripId, creation);

  expect(await hasPhoto()).toBe(false);
  expect((await uploadReference.get()).get('attachedTo')).toBeNull();
});

test('keeps a photo that a post uses', async () => {
  const { tripId, writeEvent, uploadReference, hasPhoto } = await createFixture();
  await uploadReference.update({ attachedTo: 'posts/other' });
  await syncEventPhotos(context, tripId, await writeEvent());

  await syncEventPhotos(context, tripId, await writeEvent(TOMBSTONE_FIELDS));

  expect(await hasPhoto()).toBe(true);
});

test('deletes the photo of an event that committed during the deletion of its trip', async () => {
  const { uid, tripId, writeEvent, hasPhoto } = await createFixture();
  await deleteOwnTrip(context, tripId, uid);

  await syncEventPhotos(context, tripId, await writeEvent());

  expect(await hasPhoto()).toBe(false);
});
