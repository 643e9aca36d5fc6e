import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { Heading, LocationProvider, Position } from '../../services/device/LocationProvider';
import { useForegroundEffect } from '../common/useForegroundEffect';
import { useLocationAccess } from './useLocationAccess';

type WatchStarter<Reading> = (
  location: LocationProvider,
  setReading: (reading: Reading | null) => void,
) => () => void;

const startPositionWatch: WatchStarter<Position> = (location, setPosition) =>
  location.watchPosition('highest', setPosition, () => setPosition(null));

const startHeadingWatch: WatchStarter<Heading> = (location, setHeading) =>
  location.watchHeading(setHeading, () => setHeading(null));

/**
 * Runs a sensor only while the screen is focused. The system pauses it in the background, so it is restarted on
 * return to the foreground, which also discards a reading that can be hours old.
 */
function useSensorReading<Reading>(startWatch: WatchStarter<Reading>, isEnabled = true): Reading | null {
  const { location } = useServices().device;
  const { isGranted } = useLocationAccess();
  const isActive = useIsFocused() && isGranted && isEnabled;
  const [reading, setReading] = useState<Reading | null>(null);
  const [foregroundCount, setForegroundCount] = useState(0);

  useForegroundEffect(() => setForegroundCount((count) => count + 1));

  useEffect(() => {
    if (!isActive) return;
    const stopWatch = startWatch(location, setReading);
    return () => {
      stopWatch();
      setReading(null);
    };
  }, [location, startWatch, isActive, foregroundCount]);

  return reading;
}

export function useLivePosition(isEnabled = true): Position | null {
  return useSensorReading(startPositionWatch, isEnabled);
}

/** Returns null on a device without a compass. */
export function useLiveHeading(): Heading | null {
  return useSensorReading(startHeadingWatch);
}
