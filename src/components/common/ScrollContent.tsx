import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useContentBottomPadding } from '../../hooks/common/useContentBottomPadding';

/** The scrolling body of a screen, with the standard gutter and gap. */
export function ScrollContent({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps) {
  const paddingBottom = useContentBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.gap, padding: SPACING.gutter } });
