import { randomUUID } from 'node:crypto';
import { BUNDLED_CONTENT } from '../../content';
import { countOperations } from '../../dev/benchmark/server/countOperations';
import { getPlace } from '../../dev/seed/getPlace';
import { seedTrip, seedTripEvent } from '../../dev/seed/seedTrip';
import { deleteTrip } from '../../functions/src/trips/deleteTrip';
import { readSharedTrip } from '../../functions/src/trips/readSharedTrip';
import { rotateShareToken } from '../../functions/src/trips/rotateShareToken';
import { updatePlace } from '../support/editorFixtures';
import { startTripPageServer, TRAVELLER, type TripPageServer } from '../support/startTripPageServer';
import { createTestUpload } from '../support/uploads';

const MONDAY = '2026-01-05T00:00:00.000Z';
const WEDNESDAY = '2026-01-07T00:00:00.000Z';
const THURSDAY = '2026-01-08T00:00:00.000Z';
const caller = { uid: TRAVELLER.uid, role: 'traveller' };

let server: TripPageServer;
beforeAll(async () => {
  server = await startTripPageServer();
});

async function fetchText(url: string) {
  return (await fetch(url)).text();
}

/** Every 25th update is at another place. */
function createUpdates(count: number, fields = {}) {
  return Array.from({ length: count }, (_, index) => ({
    text: `Update ${index}`,
    slug: BUNDLED_CONTENT.places[index / 25]?.slug,
    occurredAt: MONDAY,
    ...fields,
  }));
}

async function readAllTexts(token: string, cursor: string | null = null): Promise<(string | null)[]> {
  const trip = await readSharedTrip(server.context, { token, cursor });
  const olderTexts = trip?.nextCursor ? await readAllTexts(token, trip.nextCursor) : [];
  return [...(trip?.events ?? []).map((event) => event.text), ...olderTexts];
}

describe('content', () => {
  test('lists Monday’s event under Monday when it arrives after Wednesday’s', async () => {
    const events = [
      { text: 'Back in town', occurredAt: WEDNESDAY },
      { text: 'At the hut', occurredAt: MONDAY, createdAt: THURSDAY },
    ];
    const { url } = await server.createSharedTrip({ startedAt: MONDAY, events });

    expect(await fetchText(url)).toMatch(/Wednesday 7 Jan.*Back in town.*Monday 5 Jan.*At the hut/s);
  });

  test('dates the last contact by an event that follows one from a clock that was ahead', async () => {
    const events = [{ text: 'Wrong clock', occurredAt: '2099-01-01T00:00:00.000Z' }];
    const { id: tripId, shareToken: token } = await seedTrip(server.context, TRAVELLER.uid, { events });
    const event = await seedTripEvent(server.context, tripId, { text: 'Correct clock' });

    const sharedTrip = await readSharedTrip(server.context, { token, cursor: null });

    expect(sharedTrip?.lastHeardAt).toBe(event.createdAt);
  });

  test('dates the last contact by the arrival of an event', async () => {
    const events = [{ text: 'At the hut', occurredAt: MONDAY, createdAt: THURSDAY }];
    const { url } = await server.createSharedTrip({ updatedAt: MONDAY, events });

    expect(await fetchText(url)).toMatch(/Last heard from.*8 Jan, 1:00 pm/s);
  });

  test.each([
    'Aroha in Aotearoa New Zealand',
    'No signal until Thursday 1 Jan',
    'Fantail is not an emergency service',
    '<meta property="og:title" content="Summer in the south" />',
    '/assets/illustrations/piha.webp',
    '<title>Piha</title>',
  ])('contains %s', async (expectedText) => {
    const { url } = await server.createSharedTrip({
      noSignalUntilDate: '2099-01-01',
      events: [{ slug: 'piha' }],
    });

    expect(await fetchText(url)).toContain(expectedText);
  });

  test('maps a place whose event is on an older page', async () => {
    const events = [...createUpdates(30, { occurredAt: WEDNESDAY }), { slug: 'bluff', occurredAt: MONDAY }];

    expect(await fetchText((await server.createSharedTrip({ events })).url)).toContain(
      '<title>Bluff</title>',
    );
  });

  test.each(['.', ')', '/', '?before=nonsense', '?before[]=1'])(
    'opens a link that ends in "%s"',
    async (suffix) => {
      const { url } = await server.createSharedTrip();

      expect((await fetch(url + suffix)).status).toBe(200);
    },
  );

  test('pages through events with the same time without a gap or a repeat', async () => {
    const { trip } = await server.createSharedTrip({ events: createUpdates(45) });

    const texts = await readAllTexts(trip.shareToken);

    expect([texts.length, new Set(texts).size]).toEqual([45, 45]);
  });
});

describe('privacy', () => {
  test('sends no-store, noindex, no-referrer and a policy without scripts', async () => {
    const { headers } = await fetch((await server.createSharedTrip()).url);

    expect(headers.get('cache-control')).toBe('no-store');
    expect(headers.get('x-robots-tag')).toContain('noindex');
    expect(headers.get('referrer-policy')).toBe('no-referrer');
    expect(headers.get('content-security-policy')).toMatch(/^default-src 'none'(?!.*(script-src|unsafe))/);
  });

  test('discloses no uid, e-mail address or trip id', async () => {
    const photoKey = await createTestUpload(server.context, TRAVELLER.uid);
    const { trip, url } = await server.createSharedTrip({ events: [{ text: 'Look', photoKey }] });

    const sharedTrip = await readSharedTrip(server.context, { token: trip.shareToken, cursor: null });
    const responses = (await fetchText(url)) + JSON.stringify(sharedTrip);

    expect(responses).toContain(photoKey);
    expect(responses).not.toMatch(new RegExp([TRAVELLER.uid, TRAVELLER.email, trip.id].join('|')));
  });

  test('omits a place that is unpublished after the visit', async () => {
    const place = getPlace('raglan');
    const { url } = await server.createSharedTrip({
      events: [{ slug: 'raglan' }, { slug: 'raglan', text: 'Good surf' }],
    });
    await fetchText(url);

    await updatePlace(server.context, place, {}, 'draft');

    const pageText = await fetchText(url);
    expect(pageText).toContain('Good surf');
    expect(pageText).not.toMatch(new RegExp(`raglan|${place.id}`, 'i'));
  });

  test('serves every picture of a check-off in a category that an editor created', async () => {
    const category = { ...BUNDLED_CONTENT.categories[0], id: randomUUID(), slug: 'hot-pools' };
    await server.context.firestore.doc(`categories/${category.id}`).set(category);
    await updatePlace(server.context, getPlace('hanmer-springs'), {
      categoryId: category.id,
      illustrationId: null,
    });
    const { url } = await server.createSharedTrip({ events: [{ slug: 'hanmer-springs' }] });

    const imageMatches = [...(await fetchText(url)).matchAll(/<img src="([^"]+)"/g)];
    const responses = await Promise.all(
      imageMatches.map(([, path]) => fetch(new URL(path, url), { method: 'HEAD' })),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  test('sends the same page for a stopped, replaced, deleted, unknown or malformed token', async () => {
    const stopped = await server.createSharedTrip({ active: false });
    const replaced = await server.createSharedTrip();
    const deleted = await server.createSharedTrip();
    const rotation = { tripId: replaced.trip.id, previousToken: replaced.trip.shareToken };
    await rotateShareToken(server.context, { caller, data: rotation });
    await deleteTrip(server.context, { caller, data: { tripId: deleted.trip.id } });
    const unknownUrls = ['A'.repeat(22), 'short'].map((token) => new URL(token, stopped.url).href);

    const pageTexts = await Promise.all(
      [stopped.url, replaced.url, deleted.url, ...unknownUrls].map(fetchText),
    );

    expect([...new Set(pageTexts)]).toEqual([expect.stringContaining('This trip is no longer shared')]);
  });
});

describe('cost', () => {
  test.each([
    ['50 events', createUpdates(50)],
    ['1,000 events', createUpdates(1000)],
    [
      '50 events under 200 tombstones',
      [...createUpdates(50), ...createUpdates(200, { isRemoved: true, occurredAt: THURSDAY })],
    ],
  ])('reads 26 documents for %s that have been viewed before', async (_description, events) => {
    const { url } = await server.createSharedTrip({ events });
    await fetchText(url);

    expect(await countOperations(() => fetchText(url))).toEqual({ readCount: 26, writeCount: 0 });
  });

  test.each([
    ['a malformed token', 0, 'short'],
    ['an unknown token', 1, 'A'.repeat(22)],
  ])('answers %s with a read count of %d', async (_description, readCount, token) => {
    const counts = await countOperations(() => fetchText(`${server.context.config.pagesBaseUrl}/t/${token}`));

    expect(counts).toEqual({ readCount, writeCount: 0 });
  });

  test('stays within 100 kB with every place visited and text that escapes to six times its length', async () => {
    const checkOffs = BUNDLED_CONTENT.places.map(({ slug }) => ({ slug, occurredAt: MONDAY }));
    const updates = createUpdates(25, {
      text: '"'.repeat(300),
      slug: 'piha',
      photoKey: 'k'.repeat(40),
      occurredAt: THURSDAY,
    });
    const { url } = await server.createSharedTrip({ events: [...checkOffs, ...updates] });

    const response = await fetch(url);

    expect(response.status).toBe(200);
    expect((await response.arrayBuffer()).byteLength).toBeLessThanOrEqual(100_000);
  });
});
