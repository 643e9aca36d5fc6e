import { calculateDistanceKm, findMatchedAlternateName, type Place } from '@fantail/domain';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useKnownLocation } from '../../hooks/location/useKnownLocation';
import { useScrollReset } from '../../hooks/search/useScrollReset';
import { usePlaceSearch } from '../../hooks/search/useSearch';
import { formatCount, formatStraightLineDistance } from '../../utils/formatters';
import { CardList } from '../common/CardList';
import { Chip } from '../common/Chip';
import { createCategoryOption } from '../places/categoryAppearance';
import { PlaceCard } from '../places/PlaceCard';
import { ActivityMatchesButton } from './ActivityMatchesButton';
import { FilterBar, type FilterProps } from './FilterBar';
import { FilterChip } from './FilterChip';
import { NoMatches } from './NoMatches';

interface PlaceResultsProps extends FilterProps {
  onShowActivities: () => void;
}

export function PlaceResults({ onShowActivities, ...filterProps }: PlaceResultsProps) {
  const { filters, onChange } = filterProps;
  const theme = useTheme();
  const location = useKnownLocation();
  const origin = filters.isSortedByDistance ? location : null;
  const places = usePlaceSearch(filters, origin);
  const listRef = useScrollReset<Place>(filters);
  const categoryOptions = useCatalog().categories.map((category) => createCategoryOption(category, theme));

  function getSubtitle(place: Place): string {
    const alternateName = findMatchedAlternateName(place, filters.query);
    const lines = [
      alternateName && `Also ${alternateName}`,
      origin && formatStraightLineDistance(calculateDistanceKm(origin, place)),
    ];
    return lines.filter(Boolean).join('\n');
  }

  return (
    <>
      <FilterBar
        {...filterProps}
        countLabel={formatCount(places.length, 'place')}
        leadingChip={
          <FilterChip
            name="Category"
            unfilteredLabel="All categories"
            options={categoryOptions}
            selectedValue={filters.categoryId}
            onSelect={(categoryId) => onChange({ categoryId })}
          />
        }
        trailingChip={
          location && (
            <Chip
              label="Nearest"
              iconName="navigate"
              isSelected={filters.isSortedByDistance}
              onPress={() => onChange({ isSortedByDistance: !filters.isSortedByDistance })}
            />
          )
        }
      />
      {places.length === 0 ? (
        <NoMatches title="No places match" {...filterProps}>
          {filters.query.trim() !== '' && (
            <ActivityMatchesButton filters={filters} onPress={onShowActivities} />
          )}
        </NoMatches>
      ) : (
        <CardList
          ref={listRef}
          data={places}
          numColumns={2}
          keyExtractor={(place) => place.id}
          ItemSeparatorComponent={null}
          contentContainerStyle={styles.grid}
          renderItem={({ item }) => (
            <View style={styles.cell}>
              <PlaceCard place={item} subtitle={getSubtitle(item)} />
            </View>
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { paddingTop: 0, paddingHorizontal: SPACING.gutter - SPACING.gap / 2 },
  cell: { paddingHorizontal: SPACING.gap / 2, paddingBottom: SPACING.gap },
});
