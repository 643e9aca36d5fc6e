import type { TripEvent } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { usePlace } from '../../hooks/catalog/useCatalog';
import { useOpenPlace } from '../../hooks/catalog/useOpenPlace';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { ActionSheet } from '../common/ActionSheet';

const DELETION_TEXTS = {
  check_off: { title: 'Delete this check-off from the trip?', message: 'It stays checked off in My List.' },
  update: { title: 'Delete this update?', message: 'It’s removed for good, along with any photo.' },
};

interface EventSheetProps {
  event: TripEvent;
  isOpen: boolean;
  onClose: () => void;
}

export function EventSheet({ event, isOpen, onClose }: EventSheetProps) {
  const navigation = useNavigation();
  const { list, mediaStore, trips } = useServices();
  const { requestConfirmation } = useFeedback();
  const showError = useErrorToast();
  const openPlace = useOpenPlace();
  const place = usePlace(event.placeId);
  const { photoKey } = event;

  function viewPhoto(key: string): void {
    navigation.navigate('PhotoViewer', { photos: [{ url: mediaStore.urlFor(key) }], initialIndex: 0 });
  }

  async function deleteEvent(): Promise<void> {
    const confirmation = { ...DELETION_TEXTS[event.kind], confirmLabel: 'Delete', isDestructive: true };
    if (!(await requestConfirmation(confirmation))) return;
    await trips.events.deleteEvent(event);
    if (event.kind === 'check_off') await list.removeItemFromTrip(event.id, event.tripId);
  }

  return (
    <ActionSheet
      isOpen={isOpen}
      title={event.kind === 'update' ? 'Your update' : 'Your check-off'}
      onClose={onClose}
      actions={[
        photoKey !== null && {
          title: 'View photo',
          iconName: 'image',
          tone: 'info',
          onPress: () => viewPhoto(photoKey),
        },
        place && {
          title: 'View place',
          subtitle: place.name,
          iconName: 'location',
          onPress: () => openPlace(place.id),
        },
        {
          title: 'Delete from trip',
          iconName: 'trash',
          tone: 'error',
          trailing: null,
          onPress: () => void deleteEvent().catch(showError),
        },
      ]}
    />
  );
}
