import { normalizeSearchText } from '@fantail/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ILLUSTRATIONS } from '../../assets/illustrations';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { CardList } from '../../components/common/CardList';
import { EmptyState } from '../../components/common/EmptyState';
import { ListToolbar } from '../../components/common/ListToolbar';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SearchField } from '../../components/common/SearchField';
import { Touchable } from '../../components/common/Touchable';
import { Illustration } from '../../components/places/Illustration';
import { RADII, SPACING } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/types';

export function EditorIllustrationScreen({ navigation, route }: ScreenProps<'EditorIllustration'>) {
  const [query, setQuery] = useState('');
  const illustrationIds = Object.keys(ILLUSTRATIONS).filter((id) =>
    normalizeSearchText(id).includes(normalizeSearchText(query)),
  );

  function selectIllustration(value: string | null): void {
    navigation.popTo('EditorPlace', { ...route.params, pickedField: { name: 'illustrationId', value } });
  }

  return (
    <Screen>
      <ScreenHeader title="Illustration" subtitle="Choose the closest match" backKind="close" />
      <ListToolbar>
        <SearchField value={query} onChangeText={setQuery} placeholder="Search illustrations" />
      </ListToolbar>
      <CardList
        data={illustrationIds}
        numColumns={2}
        keyExtractor={(id) => id}
        contentContainerStyle={styles.grid}
        renderItem={({ item: id }) => (
          <Touchable
            aria-label={normalizeSearchText(id)}
            onPress={() => selectIllustration(id)}
            style={styles.tile}
          >
            <Illustration illustrationId={id} />
          </Touchable>
        )}
        ListEmptyComponent={
          <EmptyState
            iconName="search"
            title="No illustrations match"
            message="Try a word such as lake, beach or falls."
          />
        }
      />
      <BottomBar>
        <Button
          label="Use the category’s illustration"
          variant="tinted"
          onPress={() => selectIllustration(null)}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACING.gutter - SPACING.gap / 2 },
  tile: { height: 140, marginHorizontal: SPACING.gap / 2, borderRadius: RADII.card, overflow: 'hidden' },
});
