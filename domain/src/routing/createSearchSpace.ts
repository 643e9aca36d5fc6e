import type { Computation } from './Computation';

const NEIGHBOUR_COUNT = 12;

export type CostMatrix = readonly ArrayLike<number>[];

export interface SearchSpace {
  /** Must be symmetric. */
  getCost: (origin: number, destination: number) => number;
  /** The nearest stops of each stop, nearest first. */
  neighbours: number[][];
}

function readCost(costMatrix: CostMatrix, rowIndex: number, columnIndex: number): number {
  const cost = costMatrix[rowIndex]?.[columnIndex];
  if (cost !== undefined && Number.isFinite(cost)) return cost;
  throw new RangeError(`costMatrix[${rowIndex}][${columnIndex}] must be a finite number, received ${cost}`);
}

function findNeighbours(stop: number, stopCosts: number[]): number[] {
  // A typed array sorts without a comparator function, which is much faster than sorting every stop with one.
  const maxCost = new Float64Array(stopCosts).sort()[NEIGHBOUR_COUNT] ?? Infinity;
  const getCost = (otherStop: number): number => stopCosts[otherStop] ?? Infinity;
  return [...stopCosts.keys()]
    .filter((otherStop) => otherStop !== stop && getCost(otherStop) <= maxCost)
    .sort((first, second) => getCost(first) - getCost(second) || first - second)
    .slice(0, NEIGHBOUR_COUNT);
}

/** Stop `n` of the search space is row `matrixIndexes[n]`. Its costs are the sums of both directions. */
export function* createSearchSpace(
  costMatrix: CostMatrix,
  matrixIndexes: number[],
): Computation<SearchSpace> {
  const costs: number[][] = [];
  const getCost = (origin: number, destination: number): number => costs[origin]?.[destination] ?? Infinity;
  const neighbours: number[][] = [];
  for (const [stop, rowIndex] of matrixIndexes.entries()) {
    const stopCosts = matrixIndexes.map(
      (index) => readCost(costMatrix, rowIndex, index) + readCost(costMatrix, index, rowIndex),
    );
    costs.push(stopCosts);
    neighbours.push(findNeighbours(stop, stopCosts));
    yield;
  }
  return { getCost, neighbours };
}
