import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { EMPTY_SEARCH_FILTERS, useSpellingSuggestions } from '../../hooks/search/useSearch';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import type { FilterProps } from './FilterBar';

interface NoMatchesProps extends FilterProps, PropsWithChildren {
  title: string;
}

export function NoMatches({ title, filters, onChange, children }: NoMatchesProps) {
  const suggestions = useSpellingSuggestions(filters.query);
  return (
    <ScrollContent keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      <EmptyState
        iconName="search"
        title={title}
        message={suggestions.length === 0 ? 'Try another word, or fewer filters.' : undefined}
      >
        {suggestions.length > 0 && (
          <View style={styles.suggestions}>
            <AppText color="textSecondary">Did you mean…</AppText>
            {suggestions.map((name) => (
              <Chip
                key={name}
                label={name}
                onPress={() => onChange({ ...EMPTY_SEARCH_FILTERS, query: name })}
              />
            ))}
          </View>
        )}
        {children}
        <Button label="Clear filters" variant="tinted" onPress={() => onChange(EMPTY_SEARCH_FILTERS)} />
      </EmptyState>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  // The content stays at the top, where the open keyboard does not cover it.
  content: { flexGrow: 0, paddingTop: 0 },
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 8,
  },
});
