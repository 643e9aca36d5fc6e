import { sortPlacesByDistance } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useKnownLocation } from '../../hooks/location/useKnownLocation';
import { formatStraightLineDistance } from '../../utils/formatters';
import { CardCarousel } from '../places/CardCarousel';
import { PlaceCard } from '../places/PlaceCard';

const MAX_DISTANCE_KM = 200;
const MAX_CARD_COUNT = 10;

export function NearYou() {
  const navigation = useNavigation();
  const { places } = useCatalog();
  const location = useKnownLocation();
  if (!location) return null;

  return (
    <CardCarousel
      title="Near you"
      iconName="navigate"
      action={{
        label: 'See all',
        accessibilityLabel: 'See all places near you',
        onPress: () => navigation.navigate('Search', { isSortedByDistance: true }),
      }}
      items={sortPlacesByDistance(places, location)
        .filter(({ distanceKm }) => distanceKm <= MAX_DISTANCE_KM)
        .slice(0, MAX_CARD_COUNT)}
      getKey={({ place }) => place.id}
      renderCard={({ place, distanceKm }) => (
        <PlaceCard place={place} subtitle={formatStraightLineDistance(distanceKm)} />
      )}
    />
  );
}
