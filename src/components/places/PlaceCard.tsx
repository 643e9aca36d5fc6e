import { createPlaceTarget, type Place } from '@fantail/domain';
import { memo } from 'react';
import { useCategory } from '../../hooks/catalog/useCatalog';
import { useOpenPlace } from '../../hooks/catalog/useOpenPlace';
import { getCategoryIconName } from './categoryAppearance';
import { PictureCard } from './PictureCard';

interface PlaceCardProps {
  place: Place;
  subtitle?: string;
}

export const PlaceCard = memo(function PlaceCard({ place, subtitle }: PlaceCardProps) {
  const category = useCategory(place.categoryId);
  const openPlace = useOpenPlace();
  return (
    <PictureCard
      place={place}
      title={place.name}
      subtitle={subtitle}
      pillLabel={place.region}
      pillIconName={getCategoryIconName(category)}
      listTarget={createPlaceTarget(place)}
      onPress={() => openPlace(place.id)}
    />
  );
});
