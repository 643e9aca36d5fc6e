import { getParkingPoint, type PlanStop } from '@fantail/domain';
import { View } from 'react-native';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useOpenPlace } from '../../hooks/catalog/useOpenPlace';
import { useDirections } from '../../hooks/map/useDirections';
import { getRoadGraph } from '../../services/routePlan/getRoadGraph';
import { AppText } from '../common/AppText';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';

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

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet isOpen={isOpen} title={stop.name} onClose={onClose}>
      {stop.accessName !== stop.name && (
        <AppText color="textSecondary">{`The route takes you to ${stop.accessName}.`}</AppText>
      )}
      <View>
        <MenuRow
          title="View place"
          iconName="book"
          onPress={() => closeAndRun(() => openPlace(stop.placeId))}
        />
        <MenuRow
          title="Directions"
          iconName="navigate"
          tone="info"
          onPress={() =>
            closeAndRun(() => openDirections({ destination: getParkingPoint(getRoadGraph(), stop) }))
          }
        />
        <MenuRow
          title="Leave out of this plan"
          subtitle="It stays on your list"
          iconName="remove-circle"
          tone="warning"
          trailing={null}
          onPress={() => closeAndRun(excludeStop)}
        />
      </View>
    </Sheet>
  );
}
