import { runToCompletion, type Computation } from './Computation';
import { improvePath, type SearchSpace } from './improvePath';

const NEIGHBOUR_COUNT = 12;
const PERTURBATIONS_PER_STOP = 10;
/** Each perturbation takes time in proportion to the stop count, so their number is limited. */
const MAX_PERTURBATION_COUNT = 2000;
const RANDOM_MULTIPLIER = 48_271;
const RANDOM_MODULUS = 2 ** 31 - 1;

type CostMatrix = readonly ArrayLike<number>[];

interface PathEnds {
  startIndex: number;
  endIndex: number;
}

/** A Lehmer generator with a fixed seed, so that equal input always gives the same order. */
function createRandomIndexGenerator(): (length: number) => number {
  let state = 1;
  return (length) => {
    state = (state * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    return state % length;
  };
}

function assertValidEnds(stopCount: number, { startIndex, endIndex }: PathEnds): void {
  for (const [name, index] of Object.entries({ startIndex, endIndex })) {
    if (!Number.isInteger(index) || index < 0 || index >= stopCount)
      throw new RangeError(`${name} must be an integer from 0 to ${stopCount - 1}, received ${index}`);
  }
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
function* createSearchSpace(costMatrix: CostMatrix, matrixIndexes: number[]): Computation<SearchSpace> {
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

/** Builds a path from stop 0 to `lastStop` by inserting each stop where it adds the least cost. */
function* createInsertionPath(lastStop: number, { getCost }: SearchSpace): Computation<number[]> {
  const path = [0, lastStop];
  for (let stop = 1; stop < lastStop; stop++) {
    const addedCosts = path.slice(1).map((next, index) => {
      const previous = path[index] ?? 0;
      return getCost(previous, stop) + getCost(stop, next) - getCost(previous, next);
    });
    path.splice(addedCosts.indexOf(Math.min(...addedCosts)) + 1, 0, stop);
    yield;
  }
  return path;
}

/** Swaps two adjacent sections of `path`, and returns the new path with the stops beside each cut. */
function perturbPath(
  path: number[],
  getRandomIndex: (length: number) => number,
): { perturbedPath: number[]; changedStops: number[] } {
  const cutIndexes = new Set<number>();
  while (cutIndexes.size < 3) cutIndexes.add(1 + getRandomIndex(path.length - 1));
  const [first, second, third] = [...cutIndexes].sort((left, right) => left - right);
  return {
    perturbedPath: path
      .slice(0, first)
      .concat(path.slice(second, third), path.slice(first, second), path.slice(third)),
    changedStops: [...cutIndexes].flatMap((index) => path.slice(index - 1, index + 1)),
  };
}

/** The stepwise form of `optimizeStopOrder`: iterated local search with 2-opt and Or-opt moves. */
export function* searchStopOrder(costMatrix: CostMatrix, ends: PathEnds): Computation<number[]> {
  assertValidEnds(costMatrix.length, ends);
  const { startIndex, endIndex } = ends;
  const innerIndexes = [...costMatrix.keys()].filter((index) => index !== startIndex && index !== endIndex);
  const matrixIndexes = [startIndex, ...innerIndexes, endIndex];
  if (innerIndexes.length < 2) return matrixIndexes;

  const getOrder = (path: number[]): number[] => path.map((stop) => matrixIndexes[stop] ?? startIndex);
  const calculateCost = (path: number[]): number =>
    getOrder(path).reduce(
      (total, rowIndex, index, order) => total + (costMatrix[rowIndex]?.[order[index + 1] ?? rowIndex] ?? 0),
      0,
    );

  const space = yield* createSearchSpace(costMatrix, matrixIndexes);
  const getRandomIndex = createRandomIndexGenerator();
  let bestPath = yield* createInsertionPath(matrixIndexes.length - 1, space);
  yield* improvePath(bestPath, bestPath, space);
  let bestCost = calculateCost(bestPath);

  const perturbationCount = Math.min(PERTURBATIONS_PER_STOP * matrixIndexes.length, MAX_PERTURBATION_COUNT);
  for (let iteration = 0; iteration < perturbationCount; iteration++) {
    yield;
    const { perturbedPath, changedStops } = perturbPath(bestPath, getRandomIndex);
    runToCompletion(improvePath(perturbedPath, changedStops, space));
    const cost = calculateCost(perturbedPath);
    if (cost > bestCost) continue;
    bestPath = perturbedPath;
    bestCost = cost;
  }
  return getOrder(bestPath);
}

/**
 * Returns the indexes of `costMatrix` in a near-optimal order that begins with `startIndex` and ends with
 * `endIndex`. Equal indexes mean a round trip, in which that index appears at both ends. Deterministic.
 */
export function optimizeStopOrder(costMatrix: CostMatrix, ends: PathEnds): number[] {
  return runToCompletion(searchStopOrder(costMatrix, ends));
}
