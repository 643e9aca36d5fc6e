import { getNewZealandMonth, MONTH_NAMES, selectPlacesForMonth } from '@fantail/domain';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { CardCarousel } from '../places/CardCarousel';
import { PlaceCard } from '../places/PlaceCard';

export function BestThisMonth() {
  const month = getNewZealandMonth(new Date());
  const places = useCatalog().places.filter((place) => !place.isFeatured);
  return (
    <CardCarousel
      title={`Best in ${MONTH_NAMES[month - 1]}`}
      iconName="calendar"
      items={selectPlacesForMonth(places, month)}
      getKey={(place) => place.id}
      renderCard={(place) => <PlaceCard place={place} />}
    />
  );
}
