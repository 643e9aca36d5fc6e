import type { Coordinates } from '@fantail/domain';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import { acquirePosition } from '../../services/device/acquirePosition';
import { useForegroundEffect } from '../common/useForegroundEffect';
import { useLocationAccess } from './useLocationAccess';

const MAX_POSITION_AGE_MS = 5 * 60_000;

export const KNOWN_LOCATION_QUERY_KEY = ['knownLocation'];

/** Returns the device's recent position when permission is already granted. Never asks for permission. */
export function useKnownLocation(): Coordinates | null {
  const { location } = useServices().device;
  const { isGranted } = useLocationAccess();
  const { data: position, refetch } = useQuery({
    queryKey: KNOWN_LOCATION_QUERY_KEY,
    queryFn: async ({ signal }) =>
      (await location.getLastPosition(MAX_POSITION_AGE_MS)) ??
      acquirePosition(location, { accuracy: 'balanced', signal }),
    enabled: isGranted,
    staleTime: MAX_POSITION_AGE_MS,
  });

  useForegroundEffect(() => {
    if (isGranted) void refetch({ cancelRefetch: false });
  });

  return isGranted ? (position ?? null) : null;
}
