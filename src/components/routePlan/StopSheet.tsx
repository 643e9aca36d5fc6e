import { getParkingPoint, type PlanStop } from '@fantail/domain';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useOpenPlace } from '../../hooks/catalog/useOpenPlace';
import { useDirections } from '../../hooks/map/useDirections';
import { getRoadGraph } from '../../services/routePlan/getRoadGraph';
import { ActionSheet } from '../common/ActionSheet';
import { AppText } from '../common/AppText';

interface StopSheetProps {
  stop: PlanStop;
  isOpen: boolean;
  onClose: () => void;
  onExcludedChange: (placeId: string, isExcluded: boolean) => void;
}

export function StopSheet({ stop, isOpen, onClose, onExcludedChange }: StopSheetProps) {
  const openPlace = useOpenPlace();
  const { openDirections } = useDirections();
  const { showToast } = useFeedback();

  function excludeStop(): void {
    onExcludedChange(stop.placeId, true);
    showToast({
      message: `Left out ${stop.name}`,
      action: { label: 'Undo', onPress: () => onExcludedChange(stop.placeId, false) },
    });
  }

  return (
    <ActionSheet
      isOpen={isOpen}
      title={stop.name}
      onClose={onClose}
      actions={[
        { title: 'View place', iconName: 'book', onPress: () => openPlace(stop.placeId) },
        {
          title: 'Directions',
          iconName: 'navigate',
          tone: 'info',
          onPress: () => openDirections({ destination: getParkingPoint(getRoadGraph(), stop) }),
        },
        {
          title: 'Leave out of this plan',
          subtitle: 'It stays on your list',
          iconName: 'remove-circle',
          tone: 'warning',
          trailing: null,
          onPress: excludeStop,
        },
      ]}
    >
      {stop.accessName !== stop.name && (
        <AppText color="textSecondary">{`The route takes you to ${stop.accessName}.`}</AppText>
      )}
    </ActionSheet>
  );
}
