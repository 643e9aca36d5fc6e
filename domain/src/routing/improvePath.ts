import type { Computation } from './Computation';
import type { SearchSpace } from './createSearchSpace';

const MAX_MOVED_STOP_COUNT = 3;
const DIRECTIONS = [1, -1];
/** A smaller gain can be a floating-point error, which would make the search cycle. */
const MIN_GAIN = 1e-7;

/** A proposal to join `stop` to `neighbour` instead of to `successor`, which follows it in `direction`. */
interface Candidate {
  stop: number;
  stopIndex: number;
  direction: number;
  successor: number;
  neighbour: number;
  neighbourIndex: number;
  /** The cost of the edge to `successor` minus that of the edge to `neighbour`. */
  gain: number;
}

/** Changes `path` in place when that lowers its cost, and returns the stops whose edges changed. */
type Move = (path: number[], candidate: Candidate, space: SearchSpace) => number[] | null;

/** 2-opt: reverses the section between the stop and its neighbour. */
const applyTwoOpt: Move = (path, candidate, { getCost }) => {
  const { stop, stopIndex, direction, successor, neighbour, neighbourIndex, gain } = candidate;
  const adjacent = path[neighbourIndex + direction];
  if (adjacent === undefined) return null;
  if (gain + getCost(neighbour, adjacent) - getCost(successor, adjacent) < MIN_GAIN) return null;

  const startIndex = Math.min(stopIndex, neighbourIndex) + Math.max(direction, 0);
  const section = path.slice(startIndex, startIndex + Math.abs(stopIndex - neighbourIndex));
  path.splice(startIndex, section.length, ...section.reverse());
  return [stop, successor, neighbour, adjacent];
};

/** Or-opt: moves a short section that begins at the stop to either side of its neighbour. */
const applyOrOpt: Move = (path, candidate, { getCost }) => {
  const { stop, stopIndex, direction, successor, neighbour, neighbourIndex, gain } = candidate;
  const section: number[] = [];
  for (let offset = 0; offset < MAX_MOVED_STOP_COUNT; offset++) {
    const tail = path[stopIndex - direction * offset];
    const predecessor = path[stopIndex - direction * (offset + 1)];
    if (tail === undefined || predecessor === undefined || tail === neighbour) return null;
    section.push(tail);
    const removalGain = gain + getCost(tail, predecessor) - getCost(successor, predecessor);

    for (let side = -1; side <= 1; side += 2) {
      const adjacent = path[neighbourIndex + side];
      if (adjacent === undefined || adjacent === tail) continue;
      if (removalGain + getCost(neighbour, adjacent) - getCost(tail, adjacent) < MIN_GAIN) continue;
      path.splice(Math.min(stopIndex, stopIndex - direction * offset), section.length);
      const insertionIndex = path.indexOf(neighbour) + Math.max(side, 0);
      path.splice(insertionIndex, 0, ...(side > 0 ? section : section.reverse()));
      return [stop, successor, tail, predecessor, neighbour, adjacent];
    }
  }
  return null;
};

function applyFirstImprovement(path: number[], stop: number, space: SearchSpace): number[] {
  const stopIndex = path.indexOf(stop);
  for (const direction of DIRECTIONS) {
    const successor = path[stopIndex + direction];
    if (successor === undefined) continue;
    const currentCost = space.getCost(stop, successor);
    for (const neighbour of space.neighbours[stop] ?? []) {
      const gain = currentCost - space.getCost(stop, neighbour);
      if (gain <= 0) break;
      const neighbourIndex = path.indexOf(neighbour);
      const candidate = { stop, stopIndex, direction, successor, neighbour, neighbourIndex, gain };
      const changedStops = applyTwoOpt(path, candidate, space) ?? applyOrOpt(path, candidate, space);
      if (changedStops) return changedStops;
    }
  }
  return [];
}

/** Improves `path` in place, outward from `initialStops`, until no move gains. Its two ends stay fixed. */
export function* improvePath(path: number[], initialStops: number[], space: SearchSpace): Computation<void> {
  const pendingStops = new Set(initialStops);
  // Iteration over a Set also visits the entries that are added during it.
  for (const stop of pendingStops) {
    pendingStops.delete(stop);
    applyFirstImprovement(path, stop, space).forEach((changedStop) => pendingStops.add(changedStop));
    yield;
  }
}
