import type { Coordinates } from '@fantail/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { acquirePosition } from '../../services/device/acquirePosition';
import { isLocationGranted } from '../../services/device/LocationProvider';
import { useErrorToast } from '../common/useErrorToast';
import { KNOWN_LOCATION_QUERY_KEY } from './useKnownLocation';
import { useLocationAccess } from './useLocationAccess';

interface LocationRequest {
  /** Asks for permission and updates `useKnownLocation`. After a failure it tells the user and resolves with null. */
  requestLocation: () => Promise<Coordinates | null>;
  isLocating: boolean;
}

export function useRequestLocation(): LocationRequest {
  const { location } = useServices().device;
  const queryClient = useQueryClient();
  const { showToast } = useFeedback();
  const showError = useErrorToast();
  const { requestAccess, openSettings } = useLocationAccess();
  const [isLocating, setIsLocating] = useState(false);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function locateDevice(signal: AbortSignal): Promise<Coordinates | null> {
    const access = await requestAccess();
    if (!isLocationGranted(access)) {
      showToast({
        message:
          access === 'servicesOff'
            ? 'Location is turned off on this phone.'
            : 'Allow location to see where you are.',
        isError: true,
        action: { label: 'Settings', onPress: () => openSettings(access) },
      });
      return null;
    }
    // Only the highest accuracy uses GPS on Android, and nothing else gives a position without signal.
    const position = await acquirePosition(location, { accuracy: 'highest', signal });
    if (position) {
      await queryClient.cancelQueries({ queryKey: KNOWN_LOCATION_QUERY_KEY });
      queryClient.setQueryData(KNOWN_LOCATION_QUERY_KEY, position);
    } else if (!signal.aborted) {
      showToast({ message: 'Couldn’t find you. Try again with a clear view of the sky.', isError: true });
    }
    return position;
  }

  async function requestLocation(): Promise<Coordinates | null> {
    const controller = new AbortController();
    controllerRef.current?.abort();
    controllerRef.current = controller;
    setIsLocating(true);
    try {
      return await locateDevice(controller.signal);
    } catch (error) {
      showError(error);
      return null;
    } finally {
      if (!controller.signal.aborted) setIsLocating(false);
    }
  }

  return { requestLocation, isLocating };
}
