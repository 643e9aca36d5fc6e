import { EVENT_WRITE_FIELDS, TRIP, TRIP_EVENT } from './documents';
import { getDatabase, isAllowed, seedDocuments } from './rulesEnvironment';

const TRIP_PATH = `trips/${TRIP.id}`;
const EVENT_PATH = `${TRIP_PATH}/events/${TRIP_EVENT.id}`;

function writeEvent(fields = {}) {
  return getDatabase('owner')
    .doc(EVENT_PATH)
    .set({ ...TRIP_EVENT, ...EVENT_WRITE_FIELDS, ...fields });
}

beforeEach(() =>
  seedDocuments({
    [TRIP_PATH]: TRIP,
    'uploads/own.jpg': { ownerId: 'owner' },
    'uploads/foreign.jpg': { ownerId: 'other' },
  }),
);

test("allows an update with the owner's upload", async () => {
  expect(await isAllowed(writeEvent({ kind: 'update', text: 'a'.repeat(1000), photoKey: 'own.jpg' }))).toBe(
    true,
  );
});

test.each([
  ["another user's upload", { photoKey: 'foreign.jpg' }],
  ['a missing upload', { photoKey: 'missing.jpg' }],
  ['1001 characters', { text: 'a'.repeat(1001) }],
  ['a receivedAt from the device’s clock', { receivedAt: new Date(0) }],
  ['an extra field', { lat: -41 }],
  ['an unknown kind', { kind: 'position' }],
  ['a check-off without a place', { placeId: null }],
  ["another trip's id", { tripId: TRIP_EVENT.id }],
  ['text in a tombstone', { isRemoved: true, text: 'Kept' }],
])('denies an event with %s', async (_description, fields) => {
  expect(await isAllowed(writeEvent(fields))).toBe(false);
});

test.each([
  ['a stopped trip', { [TRIP_PATH]: { ...TRIP, active: false } }, true],
  ['a deleted trip', { [TRIP_PATH]: null }, false],
  ['a deleted account', { 'deletedAccounts/owner': {} }, false],
  ['a newer tombstone', { [EVENT_PATH]: { ...TRIP_EVENT, isRemoved: true, revision: 6 } }, false],
  ['an older tombstone', { [EVENT_PATH]: { ...TRIP_EVENT, isRemoved: true, revision: 4 } }, true],
])('handles an event that arrives after %s', async (_description, documents, expectedResult) => {
  await seedDocuments(documents);

  expect(await isAllowed(writeEvent())).toBe(expectedResult);
});

test('denies the owner a read of an event whose trip is deleted', async () => {
  await seedDocuments({ [TRIP_PATH]: null, [EVENT_PATH]: TRIP_EVENT });

  expect(await isAllowed(getDatabase('owner').doc(EVENT_PATH).get())).toBe(false);
});
