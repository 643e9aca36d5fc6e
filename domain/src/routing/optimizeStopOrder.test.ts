import fc from 'fast-check';
import { optimizeStopOrder } from '../index';

function createCostMatrix(points) {
  return points.map(([x1, y1]) => points.map(([x2, y2]) => Math.hypot(x1 - x2, y1 - y2)));
}

function calculateCost(costMatrix, order) {
  return order.slice(1).reduce((total, stop, index) => total + costMatrix[order[index]][stop], 0);
}

function findOptimalCost(costMatrix, stop, remainingStops, endIndex) {
  const costs = remainingStops.map(
    (next, index) =>
      costMatrix[stop][next] +
      findOptimalCost(costMatrix, next, remainingStops.toSpliced(index, 1), endIndex),
  );
  return costs.length === 0 ? costMatrix[stop][endIndex] : Math.min(...costs);
}

const LINE_MATRIX = createCostMatrix([30, 0, 40, 10, 20].map((x) => [x, 0]));
// The cells of an 8 × 8 unit grid in scrambled order. Its optimal round trip has a length of 64.
const GRID_MATRIX = createCostMatrix(
  Array.from({ length: 64 }, (_, index) => [(index * 27) % 8, Math.floor(((index * 27) % 64) / 8)]),
);

test('orders stops along a line between fixed ends', () => {
  expect(optimizeStopOrder(LINE_MATRIX, { startIndex: 1, endIndex: 2 })).toEqual([1, 3, 4, 0, 2]);
});

test('puts the start at both ends of a round trip and visits every other stop once', () => {
  const order = optimizeStopOrder(LINE_MATRIX, { startIndex: 3, endIndex: 3 });

  expect([order[0], order.at(-1)]).toEqual([3, 3]);
  expect(order.slice(1, -1).sort()).toEqual([0, 1, 2, 4]);
});

test('returns a single stop as both ends', () => {
  expect(optimizeStopOrder([[0]], { startIndex: 0, endIndex: 0 })).toEqual([0, 0]);
});

test('comes within 2% of the optimal round trip through 64 stops', () => {
  const order = optimizeStopOrder(GRID_MATRIX, { startIndex: 0, endIndex: 0 });

  expect(calculateCost(GRID_MATRIX, order)).toBeLessThan(65.28);
});

test('returns the same order on every call', () => {
  const ends = { startIndex: 5, endIndex: 9 };

  expect(optimizeStopOrder(GRID_MATRIX, ends)).toEqual(optimizeStopOrder(GRID_MATRIX, ends));
});

test('comes within 2% of an exhaustive search on random instances, with repeated points', () => {
  const points = fc.array(fc.tuple(fc.nat(20), fc.nat(20)), { minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(points.map(createCostMatrix), (costMatrix) => {
      const order = optimizeStopOrder(costMatrix, { startIndex: 0, endIndex: 7 });

      const optimalCost = findOptimalCost(costMatrix, 0, [1, 2, 3, 4, 5, 6], 7);
      expect([...order].sort()).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
      expect(calculateCost(costMatrix, order)).toBeLessThanOrEqual(optimalCost * 1.02);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test.each([
  [1, 9, [0, 1, 2, 0]],
  [9, 1, [0, 2, 1, 0]],
])(
  'takes the cheaper direction when going forward costs %i and back costs %i',
  (forward, back, expectedOrder) => {
    const costMatrix = [
      [0, forward, back],
      [back, 0, forward],
      [forward, back, 0],
    ];

    expect(optimizeStopOrder(costMatrix, { startIndex: 0, endIndex: 0 })).toEqual(expectedOrder);
  },
);

test('rejects an index outside the matrix', () => {
  expect(() => optimizeStopOrder(LINE_MATRIX, { startIndex: 0, endIndex: 5 })).toThrow(
    'endIndex must be an integer from 0 to 4, received 5',
  );
});

test('rejects a cost that is not finite', () => {
  const costMatrix = LINE_MATRIX.with(1, [30, 0, NaN, 10, 20]);

  expect(() => optimizeStopOrder(costMatrix, { startIndex: 0, endIndex: 0 })).toThrow(
    'costMatrix[1][2] must be a finite number, received NaN',
  );
});
