import { useState } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_TRANSITION: CSSTransitionProperties = {
  transitionProperty: ['transform', 'opacity'],
  transitionDuration: DURATIONS_MS.fast,
};

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** A button-role pressable that shrinks and fades while it is pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        PRESS_TRANSITION,
        styles.idle,
        style,
        isPressed && styles.faded,
        isPressed && !isMotionReduced && styles.scaled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  idle: { opacity: 1, transform: [{ scale: 1 }] },
  faded: { opacity: 0.82 },
  scaled: { transform: [{ scale: 0.97 }] },
});
