import { formatNewZealandDate, type Place } from '@fantail/domain';
import { StyleSheet, View } from 'react-native';
import { useCategory } from '../../hooks/catalog/useCatalog';
import { useListItem } from '../../hooks/list/useListItems';
import { usePlaceRating } from '../../hooks/posts/usePlaceRating';
import { formatCount } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { Pill } from '../common/Pill';
import { getCategoryIconName } from '../places/categoryAppearance';

export function PlaceHeading({ place }: { place: Place }) {
  const category = useCategory(place.categoryId);
  const rating = usePlaceRating(place.id);
  const doneAt = useListItem(place.id)?.doneAt;
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading">
        {place.name}
      </AppText>
      <View style={styles.tags}>
        {category && <Pill iconName={getCategoryIconName(category)} label={category.singularName} />}
        {place.region ? <Pill iconName="location" label={place.region} /> : null}
        {rating && (
          <View
            accessible
            aria-label={`Rated ${rating.average.toFixed(1)} out of 5 in ${formatCount(rating.count, 'recommendation')}`}
          >
            <Pill tone="warning" iconName="star" label={`${rating.average.toFixed(1)} (${rating.count})`} />
          </View>
        )}
        {doneAt ? (
          <Pill
            tone="success"
            iconName="checkmark-circle"
            label={`Visited ${formatNewZealandDate(doneAt)}`}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
