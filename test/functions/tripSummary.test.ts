import { countOperations } from '../../dev/benchmark/server/countOperations';
import { createLogin } from '../../dev/seed/createLogin';
import { getPlace } from '../../dev/seed/getPlace';
import { seedTrip, seedTripEvent, type SeedEvent } from '../../dev/seed/seedTrip';
import { readSharedTrip } from '../../functions/src/trips/readSharedTrip';
import { createCatalogProject, createContent, updatePlace } from '../support/editorFixtures';
import { offsetClock } from './testContexts';

const MONDAY = '2026-01-05T00:00:00.000Z';
const TUESDAY = '2026-01-06T00:00:00.000Z';
const WEDNESDAY = '2026-01-07T00:00:00.000Z';
const PIHA = getPlace('piha');
const PIHA_CHECK_OFF = { slug: 'piha', occurredAt: TUESDAY };

/** Creates a trip whose stored summary includes `events`. */
async function createViewedTrip(events: SeedEvent[] = [PIHA_CHECK_OFF]) {
  const { context } = await createCatalogProject(createContent(PIHA, getPlace('raglan')));
  const { uid } = await createLogin(context);
  const { id: tripId, shareToken: token } = await seedTrip(context, uid, { events });
  const readPlaces = async (readContext = context) =>
    (await readSharedTrip(readContext, { token, cursor: null }))?.visitedPlaces;
  await readPlaces();
  return { context, tripId, readPlaces };
}

test('orders a visit by its time when it arrives after a later visit', async () => {
  const { context, tripId, readPlaces } = await createViewedTrip();

  await seedTripEvent(context, tripId, { slug: 'raglan', occurredAt: MONDAY });

  expect(await readPlaces()).toMatchObject([{ name: 'Raglan' }, { name: 'Piha' }]);
});

test('omits an undone check-off from the next request', async () => {
  const { context, tripId, readPlaces } = await createViewedTrip();

  await seedTripEvent(context, tripId, { ...PIHA_CHECK_OFF, isRemoved: true });

  expect(await readPlaces()).toEqual([]);
});

test('omits an undone check-off after a slow request has stored an older summary', async () => {
  const { context, tripId, readPlaces } = await createViewedTrip();
  const olderSummary = await context.firestore.doc(`trips/${tripId}/summaries/places`).get();
  await seedTripEvent(context, tripId, { ...PIHA_CHECK_OFF, isRemoved: true });
  await readPlaces(offsetClock(context, 5));

  await olderSummary.ref.set(olderSummary.data());

  expect(await readPlaces()).toEqual([]);
});

test('keeps a place that another event still names', async () => {
  const update = { slug: 'piha', text: 'Still here', occurredAt: WEDNESDAY };
  const { context, tripId, readPlaces } = await createViewedTrip([PIHA_CHECK_OFF, update]);

  await seedTripEvent(context, tripId, { ...PIHA_CHECK_OFF, isRemoved: true });

  expect(await readPlaces()).toMatchObject([{ name: 'Piha', firstVisitedAt: WEDNESDAY }]);
});

test('gives the first and last time of a place that is visited again', async () => {
  const { context, tripId, readPlaces } = await createViewedTrip();

  await seedTripEvent(context, tripId, { slug: 'piha', text: 'Back again', occurredAt: WEDNESDAY });

  expect(await readPlaces()).toMatchObject([{ firstVisitedAt: TUESDAY, lastVisitedAt: WEDNESDAY }]);
});

test('applies a tombstone that commits after an event with a later receivedAt', async () => {
  const { context, tripId, readPlaces } = await createViewedTrip();
  const receivedAt = new Date(Date.now() - 1000);
  await seedTripEvent(context, tripId, { slug: 'raglan' });
  await readPlaces();

  await context.firestore.doc(`trips/${tripId}/events/${PIHA.id}`).update({ isRemoved: true, receivedAt });

  expect(await readPlaces()).toMatchObject([{ name: 'Raglan' }]);
});

test('shows the new name of a renamed place', async () => {
  const { context, readPlaces } = await createViewedTrip();

  await updatePlace(context, PIHA, { name: 'Piha Beach' });

  expect(await readPlaces()).toMatchObject([{ name: 'Piha Beach' }]);
});

test('shows a place that is published again', async () => {
  const { context, readPlaces } = await createViewedTrip();
  const draft = await updatePlace(context, PIHA, {}, 'draft');
  await readPlaces();

  await updatePlace(context, draft, {}, 'published');

  expect(await readPlaces()).toMatchObject([{ name: 'Piha' }]);
});

test('adds one read and one write to the request that follows a check-off', async () => {
  const updates = Array(21).fill({ text: 'On the road', occurredAt: MONDAY });
  const { context, tripId, readPlaces } = await createViewedTrip(updates);
  const countRequest = () => countOperations(() => readPlaces(offsetClock(context, 5)));

  await seedTripEvent(context, tripId, PIHA_CHECK_OFF);

  expect([await countRequest(), await countRequest()]).toEqual([
    { readCount: 27, writeCount: 1 },
    { readCount: 26, writeCount: 0 },
  ]);
});
