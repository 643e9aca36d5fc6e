import { createActivityTarget, selectActivities, type Activity, type ActivityType } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useOpenPlace } from '../../hooks/catalog/useOpenPlace';
import { ACTIVITY_APPEARANCES, formatActivityDetails } from '../places/activityAppearance';
import { CardCarousel } from '../places/CardCarousel';
import { PictureCard } from '../places/PictureCard';

const CARD_WIDTH = 220;

interface ActivityCollectionProps {
  title: string;
  activityType: ActivityType;
  isIncluded?: (activity: Activity) => boolean;
}

export function ActivityCollection({
  title,
  activityType,
  isIncluded = () => true,
}: ActivityCollectionProps) {
  const navigation = useNavigation();
  const openPlace = useOpenPlace();
  const activities = selectActivities(
    useCatalog().places,
    (activity) => activity.type === activityType && isIncluded(activity),
  );
  const { label, iconName } = ACTIVITY_APPEARANCES[activityType];

  return (
    <CardCarousel
      title={title}
      iconName={iconName}
      action={{
        label: 'See all',
        accessibilityLabel: `See all ${label}`,
        onPress: () => navigation.navigate('Search', { activityType }),
      }}
      items={activities}
      getKey={({ activity }) => activity.id}
      cardWidth={CARD_WIDTH}
      renderCard={({ place, activity }) => (
        <PictureCard
          place={place}
          title={activity.title}
          subtitle={place.name}
          pillLabel={formatActivityDetails(activity)}
          pillIconName="time"
          listTarget={createActivityTarget(place.id, activity)}
          onPress={() => openPlace(place.id, activity.id)}
        />
      )}
    />
  );
}
