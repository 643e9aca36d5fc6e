import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { usePlace } from '../../hooks/catalog/useCatalog';
import type { FeedItem } from '../../hooks/trips/useTripFeed';
import { RemotePhoto } from '../common/RemotePhoto';
import { LocalPhoto } from '../photos/LocalPhoto';
import { EventCard } from './EventCard';
import { EventSendStatus } from './EventSendStatus';

interface OwnEventCardProps {
  item: FeedItem;
  onPress: () => void;
}

export function OwnEventCard({ item: { event, unsentEvent }, onPress }: OwnEventCardProps) {
  const { mediaStore } = useServices();
  const place = usePlace(event.placeId);

  function renderPhoto(): ReactElement | null {
    if (unsentEvent?.photoPath) return <LocalPhoto path={unsentEvent.photoPath} />;
    return event.photoKey === null ? null : (
      <RemotePhoto url={mediaStore.urlFor(event.photoKey)} size="card" />
    );
  }

  return (
    <EventCard
      event={event}
      place={place}
      photo={renderPhoto()}
      hasOptions
      accessibilityHint="Shows options"
      onPress={onPress}
    >
      {unsentEvent && <EventSendStatus unsentEvent={unsentEvent} />}
    </EventCard>
  );
}
