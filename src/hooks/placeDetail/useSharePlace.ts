import { getAccessPoint, type Place } from '@fantail/domain';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../common/useErrorToast';

/** Returns a function that shares the name, the summary and a map link that opens on any device. */
export function useSharePlace(): (place: Place) => void {
  const { device } = useServices();
  const showError = useErrorToast();
  return (place) => {
    const { lat, lng } = getAccessPoint(place);
    const mapUrl = `https://www.google.com/maps/search/?api=1&query=${lat}%2C${lng}`;
    device.system.shareText([place.name, place.summary, mapUrl].join('\n')).catch(showError);
  };
}
