import type { PlaceActivity } from '@fantail/domain';
import { StyleSheet } from 'react-native';
import { useScrollReset } from '../../hooks/search/useScrollReset';
import { useActivitySearch } from '../../hooks/search/useSearch';
import { formatCount } from '../../utils/formatters';
import { CardList } from '../common/CardList';
import { ACTIVITY_TYPE_OPTIONS } from '../places/activityAppearance';
import { ActivityResultRow } from './ActivityResultRow';
import { FilterBar, type FilterProps } from './FilterBar';
import { FilterChip } from './FilterChip';
import { NoMatches } from './NoMatches';

export function ActivityResults(filterProps: FilterProps) {
  const { filters, onChange } = filterProps;
  const activities = useActivitySearch(filters);
  const listRef = useScrollReset<PlaceActivity>(filters);
  return (
    <>
      <FilterBar
        {...filterProps}
        countLabel={`${formatCount(activities.length, 'thing')} to do`}
        leadingChip={
          <FilterChip
            name="Type"
            unfilteredLabel="All types"
            options={ACTIVITY_TYPE_OPTIONS}
            selectedValue={filters.activityType}
            onSelect={(activityType) => onChange({ activityType })}
          />
        }
      />
      {activities.length === 0 ? (
        <NoMatches title="No things to do match" {...filterProps} />
      ) : (
        <CardList
          ref={listRef}
          data={activities}
          keyExtractor={({ activity }) => activity.id}
          renderItem={({ item }) => <ActivityResultRow {...item} />}
          contentContainerStyle={styles.list}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: 0 } });
