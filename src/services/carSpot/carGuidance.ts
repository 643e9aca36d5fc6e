import { calculateBearingDegrees, calculateDistanceKm } from '@fantail/domain';
import { formatDistance } from '../../utils/formatters';
import type { Position } from '../device/LocationProvider';

const MAX_RELIABLE_ACCURACY_M = 50;
const MIN_UNCERTAINTY_M = 10;
const DIRECTION_NAMES = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export interface CarGuidance {
  /** Null when no direction can be given. */
  bearingDegrees: number | null;
  headline: string;
  caption: string;
}

export function isAccuracyPoor(accuracyM: number | null): boolean {
  return accuracyM === null || accuracyM > MAX_RELIABLE_ACCURACY_M;
}

export function formatAccuracy(accuracyM: number): string {
  return formatDistance(Math.ceil(accuracyM) / 1000);
}

export function calculateCarGuidance(position: Position, spot: Position): CarGuidance {
  const distanceKm = calculateDistanceKm(position, spot);
  const uncertaintyM = Math.max(MIN_UNCERTAINTY_M, position.accuracyM ?? 0, spot.accuracyM ?? 0);
  // Within the error of the two fixes, the bearing between them is noise.
  if (distanceKm * 1000 <= uncertaintyM)
    return {
      bearingDegrees: null,
      headline: isAccuracyPoor(uncertaintyM) ? 'In this area' : 'Right here',
      caption: `within about ${formatAccuracy(uncertaintyM)} of you`,
    };

  const bearingDegrees = calculateBearingDegrees(position, spot);
  const directionName = DIRECTION_NAMES[Math.round(bearingDegrees / 45) % DIRECTION_NAMES.length];
  return {
    bearingDegrees,
    headline: formatDistance(distanceKm),
    caption: `${directionName}, in a straight line`,
  };
}

/** Describes the arrow for a screen reader, as a clock position relative to the top of the phone. */
export function describeRelativeDirection(bearingDegrees: number, headingDegrees: number): string {
  const hour = Math.round((bearingDegrees - headingDegrees + 360) / 30) % 12;
  return hour === 0 ? 'Straight ahead' : `At ${hour} o’clock`;
}

/** Returns the angle equivalent to `targetDegrees` that is nearest to `currentDegrees`, so 359° to 1° turns 2°. */
export function unwrapAngle(currentDegrees: number, targetDegrees: number): number {
  return targetDegrees + 360 * Math.round((currentDegrees - targetDegrees) / 360);
}
