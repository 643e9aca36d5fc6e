import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';

/** Holds a screen's main actions above the home indicator. */
export function BottomBar({ style, ...viewProps }: ViewProps) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.gap);
  return <View style={[useStyles().bar, { paddingBottom }, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: 8,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
