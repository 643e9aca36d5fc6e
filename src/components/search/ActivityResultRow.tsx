import { createActivityTarget, type PlaceActivity } from '@fantail/domain';
import { memo } from 'react';
import { useOpenPlace } from '../../hooks/catalog/useOpenPlace';
import { formatActivityDetails } from '../places/activityAppearance';
import { BookmarkButton } from '../places/BookmarkButton';
import { PlaceRow } from '../places/PlaceRow';

export const ActivityResultRow = memo(function ActivityResultRow({ place, activity }: PlaceActivity) {
  const openPlace = useOpenPlace();
  return (
    <PlaceRow
      place={place}
      title={activity.title}
      details={[place.name, formatActivityDetails(activity)]}
      onPress={() => openPlace(place.id, activity.id)}
      trailing={<BookmarkButton target={createActivityTarget(place.id, activity)} variant="plain" />}
    />
  );
});
