import { View } from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';

const MIN_VISIBLE_PERCENT = 8;
const WIDTH_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'width',
  transitionDuration: DURATIONS_MS.normal,
};

export function ArticleProgressBar({ progress }: { progress: number }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading page"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View
        style={[styles.fill, WIDTH_TRANSITION, { width: `${Math.max(percent, MIN_VISIBLE_PERCENT)}%` }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.primaryTint },
  fill: { height: 3, backgroundColor: colors.primary },
}));
