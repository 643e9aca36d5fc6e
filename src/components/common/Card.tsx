import { View, type ViewProps } from 'react-native';
import { RADII, SHADOWS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.gap,
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
}));
