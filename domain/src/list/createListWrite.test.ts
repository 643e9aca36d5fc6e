import {
  createCheckOffWrite,
  createCommunityActivityTarget,
  createListItem,
  createPlaceTarget,
  createRemoveFromTripWrite,
  createRemoveWrite,
  createRestoreWrite,
  createUncheckWrite,
  createVisitDateWrite,
  formatTargetTitle,
} from '.';

const NOW = new Date('2027-01-09T01:00:00.000Z');
const TRIP = { id: 'trip', startedAt: '2027-01-05T05:00:00.000Z' };
const TODO_ITEM = createListItem(createPlaceTarget({ id: 'piha', name: 'Piha' }), 'uid', 0, NOW);
const SHARED_ITEM = createCheckOffWrite(TODO_ITEM, TRIP.id, NOW).item;

test('a check-off during a trip has an event with the item id and the time of the check-off', () => {
  expect(createCheckOffWrite(TODO_ITEM, TRIP.id, NOW).tripEvent).toMatchObject({
    id: 'piha',
    tripId: 'trip',
    kind: 'check_off',
    occurredAt: '2027-01-09T01:00:00.000Z',
    isRemoved: false,
  });
});

test('a check-off outside a trip has no event', () => {
  expect(createCheckOffWrite(TODO_ITEM, null, NOW).tripEvent).toBeNull();
});

test.each([
  ['un-checking', createUncheckWrite(SHARED_ITEM, NOW)],
  ['removing the item', createRemoveWrite(SHARED_ITEM, NOW)],
  ['a visit date before the trip', createVisitDateWrite(SHARED_ITEM, '2027-01-04', TRIP, NOW)],
])('%s removes the event', (_description, write) => {
  expect(write.tripEvent).toMatchObject({ tripId: 'trip', isRemoved: true });
});

test('a visit date on the first day of the trip leaves the event unchanged', () => {
  expect(createVisitDateWrite(SHARED_ITEM, '2027-01-05', TRIP, NOW).tripEvent).toBeNull();
});

test('removal from a trip keeps the check-off and its time', () => {
  expect(createRemoveFromTripWrite(SHARED_ITEM, new Date('2027-01-10T00:00:00.000Z')).item).toMatchObject({
    state: 'done',
    doneAt: '2027-01-09T01:00:00.000Z',
    tripId: null,
  });
});

test('undoing a removal restores the event', () => {
  const removedItem = createRemoveWrite(SHARED_ITEM, NOW).item;

  expect(createRestoreWrite(removedItem, SHARED_ITEM, NOW).tripEvent).toMatchObject({ isRemoved: false });
});

test('a long community title is truncated between characters', () => {
  const { title } = createCommunityActivityTarget({ id: 'post', placeId: 'piha', text: '🥝'.repeat(100) });

  expect(title).toBe(`${'🥝'.repeat(59)}…`);
});

test.each([
  ['Swim at dawn', '“Swim at dawn”'],
  ['Take a torch into the bush, somewhere behind the village.', '“Take a torch into the bush…”'],
])('quotes the community title "%s" as %s', (text, expectedText) => {
  const target = createCommunityActivityTarget({ id: 'post', placeId: 'piha', text });

  expect(formatTargetTitle(target)).toBe(expectedText);
});
