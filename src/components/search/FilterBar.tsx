import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, normalizeSearchText, PLACE_REGIONS } from '@fantail/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import type { SearchFilters } from '../../hooks/search/useSearch';
import { AppText } from '../common/AppText';
import { FilterChip } from './FilterChip';

export interface FilterProps {
  filters: SearchFilters;
  onChange: (changes: Partial<SearchFilters>) => void;
}

interface FilterBarProps extends FilterProps {
  leadingChip: ReactNode;
  trailingChip?: ReactNode;
  countLabel: string;
}

function getQueryHint(query: string): string | null {
  if (query.length > MAX_QUERY_LENGTH) return `Keep your search to ${MAX_QUERY_LENGTH} characters`;
  const isTooShort = query.trim() !== '' && normalizeSearchText(query).length < MIN_QUERY_LENGTH;
  return isTooShort ? `Type at least ${MIN_QUERY_LENGTH} letters` : null;
}

export function FilterBar({ filters, onChange, leadingChip, trailingChip, countLabel }: FilterBarProps) {
  const { places } = useCatalog();
  const regions = PLACE_REGIONS.filter((region) => places.some((place) => place.region === region));
  return (
    <View style={styles.bar}>
      {leadingChip}
      <FilterChip
        name="Region"
        unfilteredLabel="All regions"
        options={regions.map((region) => ({ value: region, label: region }))}
        selectedValue={filters.region}
        onSelect={(region) => onChange({ region })}
      />
      {trailingChip}
      <AppText
        aria-live="polite"
        variant="secondary"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.count}
      >
        {getQueryHint(filters.query) ?? countLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
  },
  count: { marginLeft: 'auto' },
});
