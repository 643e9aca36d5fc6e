import { createSearchIndex, searchPlaces } from '@fantail/domain';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CardList } from '../../components/common/CardList';
import { ListToolbar } from '../../components/common/ListToolbar';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SearchField } from '../../components/common/SearchField';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { EditorPlaceRow } from '../../components/editor/places/EditorPlaceRow';
import { NewPlaceButton } from '../../components/editor/places/NewPlaceButton';
import { NoEditorPlaces } from '../../components/editor/places/NoEditorPlaces';
import { RefreshNotice } from '../../components/editor/RefreshNotice';
import { SPACING } from '../../constants/theme';
import { useStoredValue } from '../../hooks/common/useStoredValue';
import { useEditorPlaces } from '../../hooks/editor/useEditorCatalog';
import { useEditorQueries } from '../../hooks/editor/useEditorQueries';
import type { ScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/formatters';

const STATUS_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'published', label: 'Published' },
  { value: 'draft', label: 'Drafts' },
] as const;

export function EditorPlacesScreen({ navigation, route }: ScreenProps<'EditorPlaces'>) {
  const { status } = route.params;
  const { places, drafts } = useEditorPlaces();
  const edits = useStoredValue(useEditorQueries().placeEdits) ?? [];
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(() => createSearchIndex(places), [places]);
  const matchingPlaces = useMemo(
    () => searchPlaces(searchIndex, { query }).filter((place) => status === 'all' || place.status === status),
    [searchIndex, query, status],
  );

  function clearFilters(): void {
    setQuery('');
    navigation.setParams({ status: 'all' });
  }

  return (
    <Screen>
      <ScreenHeader title="Places" subtitle={formatCount(matchingPlaces.length, 'place')} />
      <ListToolbar>
        <SearchField value={query} onChangeText={setQuery} placeholder="Search places" />
        <SegmentedControl
          options={STATUS_OPTIONS}
          selectedValue={status}
          onSelect={(value) => navigation.setParams({ status: value })}
        />
      </ListToolbar>
      <CardList
        // A new key returns the list to its first row.
        key={`${status} ${query}`}
        data={matchingPlaces}
        keyExtractor={(place) => place.id}
        renderItem={({ item }) => (
          <EditorPlaceRow place={item} hasUnsavedChanges={edits.some(({ placeId }) => placeId === item.id)} />
        )}
        ListHeaderComponent={<RefreshNotice requests={[drafts]} />}
        ListHeaderComponentStyle={drafts.error ? styles.notice : undefined}
        ListEmptyComponent={
          <NoEditorPlaces
            isPending={drafts.isPending}
            hasNoDrafts={status === 'draft' && query === '' && drafts.value !== null}
            onClearFilters={clearFilters}
          />
        }
      />
      <NewPlaceButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.gap },
});
