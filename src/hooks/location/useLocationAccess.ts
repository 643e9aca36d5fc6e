import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import { isLocationGranted, type LocationAccess } from '../../services/device/LocationProvider';
import { useErrorToast } from '../common/useErrorToast';
import { useForegroundEffect } from '../common/useForegroundEffect';

const ACCESS_QUERY_KEY = ['locationAccess'];

interface LocationAccessControls {
  /** Undefined until the system has answered. It is read again on each return to the foreground. */
  access: LocationAccess | undefined;
  isGranted: boolean;
  /** Can show the system prompt, so it must follow a tap. */
  requestAccess: () => Promise<LocationAccess>;
  /** Opens the settings page that changes `blockingAccess`. */
  openSettings: (blockingAccess: LocationAccess | undefined) => void;
}

export function useLocationAccess(): LocationAccessControls {
  const { location, system } = useServices().device;
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  const { data: access, refetch } = useQuery({
    queryKey: ACCESS_QUERY_KEY,
    queryFn: () => location.getAccess(),
  });

  useForegroundEffect(() => void refetch({ cancelRefetch: false }));

  return {
    access,
    isGranted: isLocationGranted(access),
    async requestAccess() {
      const requestedAccess = await location.requestAccess();
      await queryClient.cancelQueries({ queryKey: ACCESS_QUERY_KEY });
      queryClient.setQueryData(ACCESS_QUERY_KEY, requestedAccess);
      return requestedAccess;
    },
    openSettings(blockingAccess) {
      (blockingAccess === 'servicesOff' ? location.openServicesSettings() : system.openSettings()).catch(
        showError,
      );
    },
  };
}
