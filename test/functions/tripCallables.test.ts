import { randomUUID } from 'node:crypto';
import { seedTrip } from '../../dev/seed/seedTrip';
import { rotateShareToken } from '../../functions/src/trips/rotateShareToken';
import { startTrip } from '../../functions/src/trips/startTrip';
import { stopTrip } from '../../functions/src/trips/stopTrip';
import { updateTrip } from '../../functions/src/trips/updateTrip';
import { admin, readDocument } from '../support/admin';
import { createTestCaller, invokeCallable } from '../support/callables';
import { createTestContext } from '../support/createTestContext';

const STARTED_AT = '2027-01-02T00:00:00.000Z';
const ENDED_AT = '2027-01-05T00:00:00.000Z';
const NOW = '2027-01-09T00:00:00.000Z';
const context = createTestContext({ getNow: () => new Date(NOW) });

let caller: { uid: string; role: string };
beforeEach(() => {
  caller = { uid: randomUUID(), role: 'traveller' };
});

function callStartTrip(fields = {}) {
  return startTrip(context, {
    caller,
    data: { tripId: randomUUID(), title: 'Roadie', pendingStop: null, ...fields },
  });
}

async function createActiveTrip() {
  const trip = await seedTrip(admin, caller.uid, { startedAt: STARTED_AT });
  return { trip, tripId: trip.id, readTrip: () => readDocument(`trips/${trip.id}`) };
}

describe('startTrip', () => {
  test('issues a token of 22 URL-safe characters', async () => {
    expect((await callStartTrip()).shareToken).toMatch(/^[\w-]{22}$/);
  });

  test('returns the same trip when it is repeated', async () => {
    const trip = await callStartTrip();

    expect(await callStartTrip({ tripId: trip.id })).toEqual(trip);
  });

  test('starts one trip under concurrent calls', async () => {
    await Promise.allSettled([callStartTrip(), callStartTrip(), callStartTrip(), callStartTrip()]);

    expect((await admin.firestore.collection('trips').where('userId', '==', caller.uid).get()).size).toBe(1);
  });

  test('names the trip that is already active', async () => {
    await createActiveTrip();

    await expect(callStartTrip()).rejects.toThrow(
      'You’re already sharing Summer in the south. Stop it first.',
    );
  });

  test('applies the queued stop of the previous trip', async () => {
    const { tripId, readTrip } = await createActiveTrip();

    await callStartTrip({ pendingStop: { tripId, endedAt: ENDED_AT } });

    expect(await readTrip()).toMatchObject({ active: false, endedAt: ENDED_AT });
  });

  test('ignores a queued stop that names another user’s trip', async () => {
    const otherTrip = await seedTrip(admin, randomUUID());

    await callStartTrip({ pendingStop: { tripId: otherTrip.id, endedAt: ENDED_AT } });

    expect(await readDocument(`trips/${otherTrip.id}`)).toEqual(otherTrip);
  });
});

describe('updateTrip', () => {
  test('keeps the newer date when an older edit arrives late', async () => {
    const { tripId, readTrip } = await createActiveTrip();
    await updateTrip(context, { caller, data: { tripId, noSignalUntilDate: null, revision: 2 } });

    await updateTrip(context, { caller, data: { tripId, noSignalUntilDate: '2027-01-11', revision: 1 } });

    expect(await readTrip()).toMatchObject({ noSignalUntilDate: null });
  });

  test('applies an older edit of another field', async () => {
    const { tripId, readTrip } = await createActiveTrip();
    await updateTrip(context, { caller, data: { tripId, noSignalUntilDate: '2027-01-11', revision: 2 } });

    await updateTrip(context, { caller, data: { tripId, title: 'Roadie', revision: 1 } });

    expect(await readTrip()).toMatchObject({ title: 'Roadie', noSignalUntilDate: '2027-01-11' });
  });
});

describe('stopTrip', () => {
  test.each([
    [ENDED_AT, ENDED_AT],
    ['2020-01-01T00:00:00.000Z', STARTED_AT],
    ['2030-01-01T00:00:00.000Z', NOW],
  ])('stores the device time %s as %s', async (endedAt, expectedTime) => {
    const { tripId, readTrip } = await createActiveTrip();

    await stopTrip(context, { caller, data: { tripId, endedAt } });

    expect(await readTrip()).toMatchObject({ active: false, endedAt: expectedTime });
  });

  test('succeeds for a deleted trip', async () => {
    expect(await stopTrip(context, { caller, data: { tripId: randomUUID(), endedAt: NOW } })).toEqual({});
  });
});

test('a repeated rotateShareToken keeps the link that it issued', async () => {
  const { trip, tripId } = await createActiveTrip();
  const request = { caller, data: { tripId, previousToken: trip.shareToken } };
  const response = await rotateShareToken(context, request);

  expect(await rotateShareToken(context, request)).toEqual(response);
});

describe.each([
  ['startTrip', { title: 'Roadie' }, { title: 'x'.repeat(61) }],
  ['updateTrip', { title: 'Roadie', revision: 1 }, { title: '  ' }],
  ['stopTrip', { endedAt: ENDED_AT }, { endedAt: 'Monday' }],
  ['rotateShareToken', { previousToken: 'token' }, { previousToken: null }],
  ['deleteTrip', {}, { tripId: '../users' }],
])('%s through the emulator', (name, validFields, invalidFields) => {
  test.each([
    ['a signed-out caller', async () => null, {}, 'unauthenticated'],
    ['another user', createTestCaller, {}, 'permission-denied'],
    ['invalid input', createTestCaller, invalidFields, 'invalid-argument'],
  ])('refuses %s', async (_description, createCaller, fields, expectedCode) => {
    const { trip, tripId, readTrip } = await createActiveTrip();

    const call = invokeCallable(name, await createCaller(), { tripId, ...validFields, ...fields });

    await expect(call).rejects.toMatchObject({ code: expectedCode });
    expect(await readTrip()).toEqual(trip);
  });
});
