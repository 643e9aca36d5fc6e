import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

/** Holds the search field and filters that stay above a scrolling list. */
export function ListToolbar({ children }: PropsWithChildren) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { gap: 8, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap, paddingBottom: 4 },
});
