import type { PropsWithChildren, Ref } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../constants/theme';

interface ChipRowProps extends PropsWithChildren {
  ref?: Ref<ScrollView>;
  style?: StyleProp<ViewStyle>;
}

/** A row of chips that scrolls from edge to edge. */
export function ChipRow({ ref, style, children }: ChipRowProps) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8, paddingHorizontal: SPACING.gutter },
});
