import type { Coordinates } from '@fantail/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useKnownLocation } from '../location/useKnownLocation';
import { useLocationAccess } from '../location/useLocationAccess';

/**
 * Returns the position for the user dot, or null without permission. With `isLive` it follows the GPS while the
 * screen is focused; the tile map does that natively.
 */
export function useMapLocation(isLive: boolean): Coordinates | null {
  const { location } = useServices().device;
  const { isGranted } = useLocationAccess();
  const knownLocation = useKnownLocation();
  const [livePosition, setLivePosition] = useState<Coordinates | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!isGranted || !isLive) return;
      // Only the highest accuracy gives a position without signal on Android.
      return location.watchPosition('highest', setLivePosition, () => setLivePosition(null));
    }, [isGranted, isLive, location]),
  );

  return isGranted && isLive ? (livePosition ?? knownLocation) : knownLocation;
}
