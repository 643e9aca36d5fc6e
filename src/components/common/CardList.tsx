import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useContentBottomPadding } from '../../hooks/common/useContentBottomPadding';

// With the default, FlashList keeps the first visible row in position and so hides a row inserted above it.
const CONTENT_POSITION = { disabled: true };

interface CardListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  contentContainerStyle?: ViewStyle;
}

function CardSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualized list with the standard gutter and gap. Rows are recycled, so key any row state by its item. */
export function CardList<Item>({ contentContainerStyle, ...listProps }: CardListProps<Item>) {
  const paddingBottom = useContentBottomPadding();
  return (
    <FlashList
      contentContainerStyle={{
        paddingHorizontal: SPACING.gutter,
        paddingTop: SPACING.gutter,
        paddingBottom,
        ...contentContainerStyle,
      }}
      ItemSeparatorComponent={CardSeparator}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={CONTENT_POSITION}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ separator: { height: SPACING.gap } });
