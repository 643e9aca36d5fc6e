import fc from 'fast-check';
import {
  applyListWrite,
  applyListWrites,
  createAddWrite,
  createCheckOffWrite,
  createListItem,
  createMoveWrite,
  createNoteWrite,
  createPlaceTarget,
  createRemoveWrite,
  createUncheckWrite,
  createVisitDateWrite,
  getListItemChanges,
  hasNoteConflict,
} from '.';

const NEW_ITEM = createListItem(createPlaceTarget({ id: 'piha', name: 'Piha' }), 'uid', 10, new Date(0));
const DONE_ITEM = createCheckOffWrite(NEW_ITEM, null, new Date(1000)).item;
const LATER_TIME = new Date(2000);

test('adding does not reset a done item', () => {
  expect(applyListWrite(DONE_ITEM, createAddWrite(NEW_ITEM, LATER_TIME)).state).toBe('done');
});

test('moving changes only the position', () => {
  expect(getListItemChanges(DONE_ITEM, createMoveWrite(NEW_ITEM, 5, LATER_TIME))).toEqual({
    position: 5,
    positionRevision: 2000,
  });
});

test('moving does not create a missing item', () => {
  expect(applyListWrites([], [createMoveWrite(NEW_ITEM, 5, LATER_TIME)])).toEqual([]);
});

test('checking off creates a missing item', () => {
  expect(applyListWrites([], [createCheckOffWrite(NEW_ITEM, null, LATER_TIME)])).toMatchObject([
    { state: 'done' },
  ]);
});

test('an item that is removed and added again is in To Do', () => {
  const removal = createRemoveWrite(DONE_ITEM, LATER_TIME);

  const items = applyListWrites([DONE_ITEM], [removal, createAddWrite(removal.item, LATER_TIME)]);

  expect(items).toMatchObject([{ isRemoved: false, state: 'todo', doneAt: null }]);
});

test('a change wins when the device clock has moved backwards', () => {
  expect(applyListWrite(DONE_ITEM, createUncheckWrite(DONE_ITEM, new Date(1))).state).toBe('todo');
});

test('a repeated check-off from a device that knows no trip keeps the item in its trip', () => {
  const sharedItem = createCheckOffWrite(NEW_ITEM, 'trip', new Date(1000)).item;

  expect(applyListWrite(sharedItem, createCheckOffWrite(NEW_ITEM, null, LATER_TIME)).tripId).toBe('trip');
});

test('a visit date that is newer than a removal on another device keeps the item on the list', () => {
  const writes = [
    createVisitDateWrite(DONE_ITEM, '2027-01-04', undefined, new Date(3000)),
    createRemoveWrite(DONE_ITEM, LATER_TIME),
  ];

  expect(applyListWrites([DONE_ITEM], writes)).toMatchObject([{ isRemoved: false, state: 'done' }]);
});

test('a revision from a clock that is far ahead does not let a removal apply in part', () => {
  const item = createUncheckWrite(DONE_ITEM, new Date('2099-01-01')).item;
  const writes = [createCheckOffWrite(item, 'trip', LATER_TIME), createRemoveWrite(item, new Date(3000))];

  expect(applyListWrites([item], writes)).toMatchObject([{ isRemoved: false, state: 'done' }]);
});

test.each([
  ['Edited text', false],
  ['New text', false],
  ['', false],
  ['Text from another device', true],
])('a stored note of "%s" is a conflict: %s', (storedNote, expectedResult) => {
  const write = createNoteWrite({ ...NEW_ITEM, note: 'Edited text' }, 'New text', LATER_TIME);

  expect(hasNoteConflict({ ...NEW_ITEM, note: storedNote }, write)).toBe(expectedResult);
});

test('writes give the same item in any delivery order, and when repeated', () => {
  const writes = [
    createCheckOffWrite(NEW_ITEM, null, new Date(1)),
    createNoteWrite(NEW_ITEM, 'First', new Date(2)),
    createRemoveWrite(NEW_ITEM, new Date(3)),
    createMoveWrite(NEW_ITEM, 7, new Date(4)),
    createAddWrite(NEW_ITEM, new Date(5)),
    createNoteWrite(NEW_ITEM, 'Second', new Date(6)),
  ];

  fc.assert(
    fc.property(fc.shuffledSubarray([...writes, ...writes], { minLength: 12 }), (deliveredWrites) => {
      expect(applyListWrites([NEW_ITEM], deliveredWrites)).toMatchObject([
        { isRemoved: false, state: 'todo', position: 7, note: 'Second' },
      ]);
    }),
    { seed: 1 },
  );
});
