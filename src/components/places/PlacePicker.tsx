import type { Place } from '@fantail/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePlaceSearch } from '../../hooks/search/useSearch';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { ListToolbar } from '../common/ListToolbar';
import { SearchField } from '../common/SearchField';
import { PlaceRow } from './PlaceRow';

interface PlacePickerProps {
  onSelect: (place: Place) => void;
  /** Shown above the places while the search field is empty. */
  header?: ReactElement;
}

/** The body of a screen on which the user searches for one published place. */
export function PlacePicker({ onSelect, header }: PlacePickerProps) {
  const [query, setQuery] = useState('');
  const matchingPlaces = usePlaceSearch({ query });

  return (
    <>
      <ListToolbar>
        <SearchField value={query} onChangeText={setQuery} placeholder="Search places" />
      </ListToolbar>
      <CardList
        data={matchingPlaces}
        keyExtractor={(place) => place.id}
        renderItem={({ item: place }) => (
          <PlaceRow
            role="button"
            place={place}
            title={place.name}
            details={[place.region]}
            onPress={() => onSelect(place)}
          />
        )}
        ListHeaderComponent={header && query === '' ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={
          <EmptyState
            iconName="search"
            title="No places match"
            message="Check the spelling or try a nearby town."
          >
            <Button label="Show all places" variant="tinted" onPress={() => setQuery('')} />
          </EmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.gap },
});
