import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';

/** The bar at the top of a screen. It extends under the status bar. */
export function HeaderSurface({ style, ...viewProps }: ViewProps) {
  const insets = useSafeAreaInsets();
  return <View style={[useStyles().surface, { paddingTop: insets.top + 8 }, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: {
    gap: 10,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gap,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
