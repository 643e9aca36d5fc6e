import { sortPlacesByDistance, type Place } from '@fantail/domain';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { formatStraightLineDistance } from '../../utils/formatters';
import { CardCarousel } from '../places/CardCarousel';
import { PlaceCard } from '../places/PlaceCard';

const MAX_DISTANCE_KM = 150;
const MAX_CARD_COUNT = 8;

export function NearbyPlaces({ origin }: { origin: Place }) {
  const { places } = useCatalog();
  return (
    <CardCarousel
      title="Nearby"
      iconName="compass"
      items={sortPlacesByDistance(places, origin)
        .filter(({ place, distanceKm }) => place.id !== origin.id && distanceKm <= MAX_DISTANCE_KM)
        .slice(0, MAX_CARD_COUNT)}
      getKey={({ place }) => place.id}
      renderCard={({ place, distanceKm }) => (
        <PlaceCard
          place={place}
          subtitle={
            place.parentParkId === origin.id ? 'Inside the park' : formatStraightLineDistance(distanceKm)
          }
        />
      )}
    />
  );
}
