import {
  formatCoordinates,
  getAccessPoint,
  isAccessPointNamedAfterPlace,
  type NamedCoordinates,
  type Place,
} from '@fantail/domain';
import { Platform } from 'react-native';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { createDirectionsUrls, type DirectionsRoute } from '../../services/directions/createDirectionsUrls';
import { useErrorToast } from '../common/useErrorToast';
import { useCopyCoordinates } from './useCopyCoordinates';

interface DirectionsRequest extends Partial<DirectionsRoute> {
  destination: NamedCoordinates;
}

interface Directions {
  /** Opens the device's map app. When none opens, offers the destination's coordinates to copy. */
  openDirections: (request: DirectionsRequest) => void;
  /** Opens driving directions. When `place` has an access point, a sheet names it first. */
  openPlaceDirections: (place: Place) => void;
}

export function useDirections(): Directions {
  const { system } = useServices().device;
  const { requestConfirmation } = useFeedback();
  const copyCoordinates = useCopyCoordinates();
  const showError = useErrorToast();

  async function openMapApp({
    destination,
    mode = 'driving',
    waypoints = [],
  }: DirectionsRequest): Promise<void> {
    for (const url of createDirectionsUrls({ destination, mode, waypoints }, Platform)) {
      const isOpened = await system.openUrl(url).then(
        () => true,
        () => false,
      );
      if (isOpened) return;
    }
    const shouldCopy = await requestConfirmation({
      title: 'No map app opened',
      message: `${destination.name} is at ${formatCoordinates(destination)}. You can paste that into any map or GPS.`,
      confirmLabel: 'Copy coordinates',
    });
    if (shouldCopy) copyCoordinates(destination);
  }

  async function openMapAppAtPlace(place: Place): Promise<void> {
    const destination = getAccessPoint(place);
    const isConfirmed =
      isAccessPointNamedAfterPlace(place) ||
      (await requestConfirmation({
        title: `Directions to ${destination.name}`,
        message: `${place.name} is reached from ${destination.name}, so your map app will take you there.`,
        confirmLabel: 'Open Maps',
      }));
    if (isConfirmed) await openMapApp({ destination });
  }

  return {
    openDirections: (request) => void openMapApp(request).catch(showError),
    openPlaceDirections: (place) => void openMapAppAtPlace(place).catch(showError),
  };
}
