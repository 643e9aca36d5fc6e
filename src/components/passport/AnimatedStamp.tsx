import { formatNewZealandDate, type Place } from '@fantail/domain';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../constants/theme';
import { useHaptics } from '../../hooks/common/useHaptics';
import { ParkStamp } from './ParkStamp';

const ENTRY_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: { opacity: 0, transform: [{ scale: 1.5 }, { rotate: '-16deg' }] },
    '75%': { opacity: 1, transform: [{ scale: 0.95 }, { rotate: '2deg' }] },
    to: { opacity: 1, transform: [{ scale: 1 }, { rotate: '0deg' }] },
  },
  animationDelay: DURATIONS_MS.fast,
  animationDuration: DURATIONS_MS.normal,
  animationFillMode: 'backwards',
  animationTimingFunction: 'ease-in',
};
const HAPTIC_DELAY_MS = DURATIONS_MS.fast + DURATIONS_MS.normal * 0.75;

/** Plays an entry animation and a haptic on mount. */
export function AnimatedStamp({ park, visitedAt }: { park: Place; visitedAt: string }) {
  const isMotionReduced = useReducedMotion();
  const playHaptic = useHaptics();

  useEffect(() => {
    const timer = setTimeout(() => playHaptic('success'), isMotionReduced ? 0 : HAPTIC_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isMotionReduced, playHaptic]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`Stamp dated ${formatNewZealandDate(visitedAt)}`}
      style={[styles.stamp, !isMotionReduced && ENTRY_ANIMATION]}
    >
      <ParkStamp park={park} visitedAt={visitedAt} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ stamp: { width: '54%', maxWidth: 200, alignSelf: 'center' } });
