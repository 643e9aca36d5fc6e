import type { Coordinates } from '@fantail/domain';
import { useKnownLocation } from '../location/useKnownLocation';
import { useLivePosition } from '../location/useSensorReading';

/**
 * Returns the position for the user dot, or null without permission. With `isLive` it follows the GPS while the
 * screen is focused; the tile map does that natively.
 */
export function useMapLocation(isLive: boolean): Coordinates | null {
  const livePosition = useLivePosition(isLive);
  const knownLocation = useKnownLocation();
  return livePosition ?? knownLocation;
}
