import { formatCoordinates, type Coordinates } from '@fantail/domain';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../common/useErrorToast';

export function useCopyCoordinates(): (coordinates: Coordinates) => void {
  const { system } = useServices().device;
  const { showToast } = useFeedback();
  const showError = useErrorToast();
  return (coordinates) => {
    system
      .copyText(formatCoordinates(coordinates))
      .then(() => showToast({ message: 'Coordinates copied' }), showError);
  };
}
