import type { SharedEvent } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { useOpenPlace } from '../../hooks/catalog/useOpenPlace';
import { RemotePhoto } from '../common/RemotePhoto';
import { EventCard } from './EventCard';

export function SharedEventCard({ event }: { event: SharedEvent }) {
  const navigation = useNavigation();
  const openPlace = useOpenPlace();
  const { photoUrl, place } = event;

  function openEvent(): void {
    if (photoUrl)
      navigation.navigate('PhotoViewer', {
        photos: [{ url: photoUrl, caption: place?.name }],
        initialIndex: 0,
      });
    else if (place) openPlace(place.id);
  }

  return (
    <EventCard
      event={event}
      place={place}
      photo={photoUrl ? <RemotePhoto url={photoUrl} size="card" /> : null}
      accessibilityHint={photoUrl ? 'Opens the photo' : 'Opens the place'}
      onPress={photoUrl || place ? openEvent : undefined}
    />
  );
}
