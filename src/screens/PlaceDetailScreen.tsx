import { PlaceDetailView } from '../components/placeDetail/PlaceDetailView';
import { PlaceUnavailable } from '../components/placeDetail/PlaceUnavailable';
import { usePlace } from '../hooks/catalog/useCatalog';
import type { ScreenProps } from '../navigation/types';

export function PlaceDetailScreen({ navigation, route }: ScreenProps<'PlaceDetail'>) {
  const { placeId, activityId } = route.params;
  const place = usePlace(placeId);

  if (!place) return <PlaceUnavailable listItemId={activityId ?? placeId} />;

  return (
    <PlaceDetailView
      place={place}
      linkedActivityId={activityId}
      onActivityClose={() => navigation.setParams({ activityId: undefined })}
    />
  );
}
