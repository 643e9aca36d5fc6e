import type { LocationProvider, Position, PositionAccuracy } from './LocationProvider';

/** Without a data connection, a GPS receiver needs about 30 seconds to read the satellites' orbits. */
export const POSITION_TIMEOUT_MS = 45_000;
/** The time after the first fix during which a more accurate one is awaited. */
export const REFINEMENT_TIMEOUT_MS = 5000;

interface PositionRequest {
  accuracy: PositionAccuracy;
  /** A fix at least this accurate ends the request at once. By default the first fix does. */
  targetAccuracyM?: number;
  signal?: AbortSignal;
}

function getAccuracyM(position: Position): number {
  return position.accuracyM ?? Infinity;
}

/**
 * Resolves with the most accurate fix, or with null when none arrives or `signal` aborts. It uses a watch,
 * because the system's request for a single position has no timeout and cannot be cancelled.
 */
export function acquirePosition(
  location: LocationProvider,
  { accuracy, targetAccuracyM = Infinity, signal }: PositionRequest,
): Promise<Position | null> {
  if (signal?.aborted) return Promise.resolve(null);
  const timers: ReturnType<typeof setTimeout>[] = [];
  let bestPosition: Position | null = null;
  let stopWatch: () => void;

  return new Promise<Position | null>((resolve) => {
    const resolveBestPosition = () => resolve(bestPosition);

    function handlePosition(position: Position): void {
      if (!bestPosition) timers.push(setTimeout(resolveBestPosition, REFINEMENT_TIMEOUT_MS));
      if (!bestPosition || getAccuracyM(position) <= getAccuracyM(bestPosition)) bestPosition = position;
      if (getAccuracyM(position) <= targetAccuracyM) resolveBestPosition();
    }

    timers.push(setTimeout(resolveBestPosition, POSITION_TIMEOUT_MS));
    signal?.addEventListener('abort', () => resolve(null));
    stopWatch = location.watchPosition(accuracy, handlePosition, resolveBestPosition);
  }).finally(() => {
    timers.forEach(clearTimeout);
    stopWatch();
  });
}
