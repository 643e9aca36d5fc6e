import { summarizeRegions } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { formatCount } from '../../utils/formatters';
import { CardCarousel } from '../places/CardCarousel';
import { PictureCard } from '../places/PictureCard';

export function RegionCarousel() {
  const navigation = useNavigation();
  return (
    <CardCarousel
      title="Browse by region"
      iconName="map"
      items={summarizeRegions(useCatalog().places)}
      getKey={({ region }) => region}
      renderCard={({ region, placeCount, coverPlace }) => (
        <PictureCard
          place={coverPlace}
          title={region}
          pillLabel={formatCount(placeCount, 'place')}
          pillIconName="location"
          onPress={() => navigation.navigate('Search', { region })}
        />
      )}
    />
  );
}
