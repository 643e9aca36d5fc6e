import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  /** The height of each placeholder block, from top to bottom. */
  heights: number[];
  accessibilityLabel: string;
}

export function Skeleton({ heights, accessibilityLabel }: SkeletonProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      style={[styles.container, !isMotionReduced && PULSE_ANIMATION]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: SPACING.gap },
  block: { borderRadius: RADII.card, backgroundColor: colors.border },
}));
