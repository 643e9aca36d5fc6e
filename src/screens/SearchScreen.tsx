import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '../components/common/BackButton';
import { HeaderSurface } from '../components/common/HeaderSurface';
import { Screen } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { ActivityResults } from '../components/search/ActivityResults';
import { PlaceResults } from '../components/search/PlaceResults';
import { EMPTY_SEARCH_FILTERS, type SearchFilters } from '../hooks/search/useSearch';
import type { ScreenProps } from '../navigation/types';

const SEGMENTS = [
  { value: 'places', label: 'Places' },
  { value: 'activities', label: 'Things to do' },
];

export function SearchScreen({ route }: ScreenProps<'Search'>) {
  const { shouldFocusQuery, ...initialFilters } = route.params ?? {};
  const [segment, setSegment] = useState(initialFilters.activityType ? 'activities' : 'places');
  const [filters, setFilters] = useState<SearchFilters>({ ...EMPTY_SEARCH_FILTERS, ...initialFilters });
  // Results render at a lower priority than the text field, so typing never waits for them.
  const deferredFilters = useDeferredValue(filters);

  function changeFilters(changes: Partial<SearchFilters>): void {
    setFilters((currentFilters) => ({ ...currentFilters, ...changes }));
  }

  return (
    <Screen>
      <HeaderSurface>
        <View style={styles.searchRow}>
          <BackButton />
          <View style={styles.searchField}>
            <SearchField
              placeholder="Search New Zealand"
              value={filters.query}
              onChangeText={(query) => changeFilters({ query })}
              autoFocus={shouldFocusQuery}
            />
          </View>
        </View>
        <SegmentedControl options={SEGMENTS} selectedValue={segment} onSelect={setSegment} />
      </HeaderSurface>
      {segment === 'places' ? (
        <PlaceResults
          filters={deferredFilters}
          onChange={changeFilters}
          onShowActivities={() => setSegment('activities')}
        />
      ) : (
        <ActivityResults filters={deferredFilters} onChange={changeFilters} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  searchField: { flex: 1 },
});
