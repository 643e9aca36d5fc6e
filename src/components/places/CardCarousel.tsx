import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { SectionHeader, type SectionHeaderProps } from '../common/SectionHeader';

const DEFAULT_CARD_WIDTH = 164;

interface CardCarouselProps<Item> extends SectionHeaderProps {
  items: Item[];
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
  cardWidth?: number;
}

/** A titled row of cards that scrolls from edge to edge. It is absent when `items` is empty. */
export function CardCarousel<Item>({
  items,
  getKey,
  renderCard,
  cardWidth = DEFAULT_CARD_WIDTH,
  ...headerProps
}: CardCarouselProps<Item>) {
  const windowWidth = useWindowDimensions().width;
  if (items.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} style={styles.header} />
      <FlatList
        horizontal
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => <View style={[styles.cell, { width: cardWidth }]}>{renderCard(item)}</View>}
        initialNumToRender={Math.ceil(windowWidth / cardWidth)}
        windowSize={3}
        decelerationRate="fast"
        snapToInterval={cardWidth + SPACING.gap}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4 },
  header: { paddingHorizontal: SPACING.gutter },
  content: { paddingLeft: SPACING.gutter, paddingRight: SPACING.gutter - SPACING.gap },
  cell: { marginRight: SPACING.gap },
});
