import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { CardCarousel } from '../places/CardCarousel';
import { PlaceCard } from '../places/PlaceCard';

const CARD_WIDTH_FRACTION = 0.73;

export function FeaturedPlaces() {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const placesFromWest = useCatalog()
    .places.filter((place) => place.isFeatured)
    .sort((first, second) => first.lng - second.lng);
  return (
    <CardCarousel
      title="Featured places"
      iconName="sparkles"
      action={{
        label: 'See all',
        accessibilityLabel: 'See all places',
        onPress: () => navigation.navigate('Search'),
      }}
      items={placesFromWest}
      getKey={(place) => place.id}
      renderCard={(place) => <PlaceCard place={place} />}
      cardWidth={Math.round(width * CARD_WIDTH_FRACTION)}
    />
  );
}
