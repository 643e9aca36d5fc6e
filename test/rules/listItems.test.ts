import { LIST_ITEM, PLACE_ID, TRIP, TRIP_ID } from './documents';
import { getDatabase, isAllowed, seedDocuments } from './rulesEnvironment';

const ITEM_PATH = `users/owner/listItems/${PLACE_ID}`;
const DONE_FIELDS = { state: 'done', doneAt: '2027-01-10T00:00:00.000Z' };

function createItem(fields = {}) {
  return getDatabase('owner')
    .doc(ITEM_PATH)
    .set({ ...LIST_ITEM, ...fields });
}

test('allows a note of 500 characters', async () => {
  expect(await isAllowed(createItem({ note: 'ā'.repeat(500) }))).toBe(true);
});

test.each([
  ['an extra field', { isPremium: true }],
  ["another user's id", { userId: 'other' }],
  ['an id that is not its place', { placeId: TRIP_ID }],
  ['an id that is not its activity', { activityId: TRIP_ID }],
  ['an unknown state', { state: 'maybe' }],
  ['a done state without a date', { state: 'done' }],
  ['an invalid date', { state: 'done', doneAt: 'yesterday' }],
  ['a fractional position', { position: 1.5 }],
  ['an empty title', { title: '' }],
  ['a note of 501 characters', { note: 'a'.repeat(501) }],
  ['a negative revision', { stateRevision: -1 }],
])('denies an item with %s', async (_description, fields) => {
  expect(await isAllowed(createItem(fields))).toBe(false);
});

test('denies an item of a deleted account', async () => {
  await seedDocuments({ 'deletedAccounts/owner': {} });

  expect(await isAllowed(createItem())).toBe(false);
});

test.each([
  [{ ...DONE_FIELDS, stateRevision: 6 }, true],
  [{ ...DONE_FIELDS, stateRevision: 4 }, false],
  [DONE_FIELDS, false],
  [{ isRemoved: true, removalRevision: 6 }, true],
  [{ isRemoved: true, removalRevision: 4 }, false],
  [{ position: 9, positionRevision: 6 }, true],
  [{ position: 9, positionRevision: 4 }, false],
  [{ note: 'Late', noteRevision: 4 }, false],
  [{ note: '', noteRevision: 5 }, true],
  [{ createdAt: DONE_FIELDS.doneAt }, false],
])('at revision 5 the update %j is allowed: %s', async (changes, expectedResult) => {
  await seedDocuments({ [ITEM_PATH]: LIST_ITEM });

  expect(await isAllowed(getDatabase('owner').doc(ITEM_PATH).update(changes))).toBe(expectedResult);
});

describe('an item that was checked off on a trip', () => {
  const SHARED_ITEM = { ...LIST_ITEM, ...DONE_FIELDS, tripId: TRIP_ID };

  test.each([
    ['no event', false, TRIP, null],
    ['a visible event', false, TRIP, { isRemoved: false, revision: 6 }],
    ['an older tombstone', false, TRIP, { isRemoved: true, revision: 5 }],
    ['its tombstone', true, TRIP, { isRemoved: true, revision: 6 }],
    ['a deleted trip', true, null, null],
  ])('with %s can leave the trip: %s', async (_description, expectedResult, trip, event) => {
    await seedDocuments({
      [ITEM_PATH]: SHARED_ITEM,
      [`trips/${TRIP_ID}`]: trip,
      [`trips/${TRIP_ID}/events/${PLACE_ID}`]: event,
    });
    const changes = { state: 'todo', doneAt: null, tripId: null, stateRevision: 6 };

    expect(await isAllowed(getDatabase('owner').doc(ITEM_PATH).update(changes))).toBe(expectedResult);
  });

  test('needs no tombstone for a change of its note', async () => {
    await seedDocuments({ [ITEM_PATH]: SHARED_ITEM, [`trips/${TRIP_ID}`]: TRIP });
    const changes = { note: 'Low tide', noteRevision: 6 };

    expect(await isAllowed(getDatabase('owner').doc(ITEM_PATH).update(changes))).toBe(true);
  });
});
