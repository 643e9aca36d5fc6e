import { runToCompletion, type Computation } from './Computation';
import { createSearchSpace, type CostMatrix, type SearchSpace } from './createSearchSpace';
import { improvePath } from './improvePath';

const PERTURBATIONS_PER_STOP = 10;
/** Each perturbation takes time in proportion to the stop count, so their number is limited. */
const MAX_PERTURBATION_COUNT = 2000;
const RANDOM_MULTIPLIER = 48_271;
const RANDOM_MODULUS = 2 ** 31 - 1;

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

function calculateOrderCost(costMatrix: CostMatrix, order: number[]): number {
  return order.reduce((total, origin, index) => {
    const destination = order[index + 1];
    return destination === undefined ? total : total + (costMatrix[origin]?.[destination] ?? Infinity);
  }, 0);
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

  const space = yield* createSearchSpace(costMatrix, matrixIndexes);
  const getRandomIndex = createRandomIndexGenerator();
  let bestPath = yield* createInsertionPath(matrixIndexes.length - 1, space);
  yield* improvePath(bestPath, bestPath, space);
  let bestCost = calculateOrderCost(costMatrix, getOrder(bestPath));

  const perturbationCount = Math.min(PERTURBATIONS_PER_STOP * matrixIndexes.length, MAX_PERTURBATION_COUNT);
  for (let iteration = 0; iteration < perturbationCount; iteration++) {
    yield;
    const { perturbedPath, changedStops } = perturbPath(bestPath, getRandomIndex);
    runToCompletion(improvePath(perturbedPath, changedStops, space));
    const cost = calculateOrderCost(costMatrix, getOrder(perturbedPath));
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
