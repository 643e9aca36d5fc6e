import fc from 'fast-check';
import { calculatePositionChanges, getAppendPosition } from './listPositions';

function createItems(positions) {
  return positions.map((position, index) => ({ id: String(index), position }));
}

test.each([
  ['down', [200, 100, 300], [{ id: '0', position: -65_436 }]],
  ['between two items', [100, 400, 200, 300], [{ id: '1', position: 150 }]],
  ['to the end', [200, 300, 100], [{ id: '2', position: 65_836 }]],
  ['nowhere', [100, 200, 300], []],
])('an item moved %s needs at most one change', (_description, positions, expectedChanges) => {
  expect(calculatePositionChanges(createItems(positions))).toEqual(expectedChanges);
});

test('any order, including equal positions, becomes strictly ascending', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -5, max: 5 })), (positions) => {
      const items = createItems(positions);
      const changes = calculatePositionChanges(items);

      const newPositions = items.map((item) => (changes.find(({ id }) => id === item.id) ?? item).position);

      expect(newPositions).toEqual([...new Set(newPositions)].sort((first, second) => first - second));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('appends after an item whose position is ahead of the clock', () => {
  expect(getAppendPosition(createItems([5000]), new Date(1000))).toBe(70_536);
});
