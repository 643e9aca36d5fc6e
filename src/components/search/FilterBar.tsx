import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, normalizeSearchText, REGIONS } from '@fantail/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { SearchFilters } from '../../hooks/search/useSearch';
import { AppText } from '../common/AppText';
import { FilterChip } from './FilterChip';

const REGION_OPTIONS = REGIONS.map((region) => ({ value: region, label: region }));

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
  return (
    <View style={styles.bar}>
      {leadingChip}
      <FilterChip
        name="Region"
        unfilteredLabel="All regions"
        options={REGION_OPTIONS}
        selectedValue={filters.region}
        onSelect={(region) => onChange({ region })}
      />
      {trailingChip}
      <AppText
        aria-live="polite"
        variant="secondary"
        color="textSecondary"
        maxFontSizeMultiplier={1.5}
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
    columnGap: 8,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
  },
  count: { marginLeft: 'auto' },
});
