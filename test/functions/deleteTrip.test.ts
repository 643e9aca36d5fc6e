import { randomUUID } from 'node:crypto';
import { countOperations } from '../../dev/benchmark/server/countOperations';
import { seedTrip, seedTripEvent } from '../../dev/seed/seedTrip';
import { runDeletionJob } from '../../functions/src/deletion/runDeletionJob';
import { sweepDeletionJobs } from '../../functions/src/deletion/sweepDeletionJobs';
import { deleteTrip } from '../../functions/src/trips/deleteTrip';
import { startTrip } from '../../functions/src/trips/startTrip';
import { refreshTripSummary } from '../../functions/src/trips/summary/refreshTripSummary';
import { createTestContext } from '../support/createTestContext';
import { createTestUpload } from '../support/uploads';
import { waitUntil } from '../support/waitUntil';
import { createIsolatedContext, injectBucketOutage, offsetClock } from './testContexts';

jest.mock('firebase-functions/logger');

async function createDeletedTrip(context = createIsolatedContext()) {
  const caller = { uid: randomUUID(), role: 'traveller' };
  const photoKey = await createTestUpload(context, caller.uid);
  const { id: tripId } = await seedTrip(context, caller.uid, {
    events: [{ slug: 'piha' }, { text: 'Made it', photoKey }],
  });
  await deleteTrip(context, { caller, data: { tripId } });
  return {
    context,
    tripId,
    job: { kind: 'trip', targetId: tripId } as const,
    hasPhoto: () => context.mediaBucket.hasObject(photoKey),
    listSubcollections: () => context.firestore.doc(`trips/${tripId}`).listCollections(),
  };
}

test('the call deletes the trip document', async () => {
  const { context, tripId } = await createDeletedTrip();

  expect((await context.firestore.doc(`trips/${tripId}`).get()).exists).toBe(false);
});

test('the call neither reads nor writes the events', async () => {
  const context = createIsolatedContext();
  const caller = { uid: randomUUID(), role: 'traveller' };
  const { id: tripId } = await seedTrip(context, caller.uid, { events: Array(10).fill({ text: 'Made it' }) });

  const counts = await countOperations(() => deleteTrip(context, { caller, data: { tripId } }));

  expect(counts).toEqual({ readCount: 2, writeCount: 2 });
});

test('the trigger purges the subcollections and the photos', async () => {
  const { listSubcollections, hasPhoto } = await createDeletedTrip(createTestContext());

  await waitUntil(async () => expect(await listSubcollections()).toHaveLength(0));

  expect(await hasPhoto()).toBe(false);
});

test('a retry completes a job that failed midway', async () => {
  const { context, job, listSubcollections, hasPhoto } = await createDeletedTrip();
  await expect(runDeletionJob(injectBucketOutage(context), job)).rejects.toThrow('Bucket outage');

  await runDeletionJob(context, job);

  expect(await listSubcollections()).toHaveLength(0);
  expect(await hasPhoto()).toBe(false);
});

test('the sweep removes a check-off that committed after the job', async () => {
  const { context, job, tripId, listSubcollections } = await createDeletedTrip();
  await runDeletionJob(context, job);
  await seedTripEvent(context, tripId, { slug: 'raglan' });

  await sweepDeletionJobs(offsetClock(context, 61));

  expect(await listSubcollections()).toHaveLength(0);
});

test('a follower’s request that ends after the job does not recreate the summary', async () => {
  const { context, job, tripId, listSubcollections } = await createDeletedTrip();
  await context.firestore.doc('catalog/manifest').set({ places: {} });
  await runDeletionJob(context, job);

  await refreshTripSummary(context, tripId);

  expect(await listSubcollections()).toHaveLength(0);
});

test('startTrip refuses the id of a trip whose events are not purged yet', async () => {
  const { context, tripId } = await createDeletedTrip();
  const caller = { uid: randomUUID(), role: 'traveller' };

  const call = startTrip(context, { caller, data: { tripId, title: 'Roadie', pendingStop: null } });

  await expect(call).rejects.toThrow('This trip has been deleted');
});
