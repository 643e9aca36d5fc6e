import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GRADIENTS, RADII, SPACING } from '../../constants/theme';

interface GradientCardProps extends ViewProps {
  gradient: keyof typeof GRADIENTS;
}

export function GradientCard({ gradient, style, children, ...viewProps }: GradientCardProps) {
  return (
    <LinearGradient
      colors={GRADIENTS[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
      {...viewProps}
    >
      <View style={styles.circle} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.gutter, borderRadius: RADII.gradient, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    top: -64,
    right: -36,
    width: 124,
    height: 124,
    borderRadius: RADII.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.08)',
  },
});
