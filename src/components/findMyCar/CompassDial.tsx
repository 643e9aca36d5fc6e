import { memo, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { DARK_THEME, DURATIONS_MS, FONT_FAMILIES } from '../../constants/theme';
import { unwrapAngle } from '../../services/carSpot/carGuidance';

const VIEW_BOX = '-100 -100 200 200';
const OUTER_RADIUS = 98;
const ARROW_PATH = 'M0 -46 L31 35 L0 20 L-31 35 Z';
const { onAccent: TICK_COLOR, primary: ARROW_COLOR } = DARK_THEME.colors;

function createTickPath(tickCount: number, tickLength: number): string {
  return Array.from({ length: tickCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / tickCount;
    const formatPoint = (radius: number) =>
      `${(radius * Math.sin(angle)).toFixed(2)} ${(radius * Math.cos(angle)).toFixed(2)}`;
    return `M${formatPoint(OUTER_RADIUS)} L${formatPoint(OUTER_RADIUS - tickLength)}`;
  }).join(' ');
}

// Memoized, because the heading changes many times a second.
const DialFace = memo(function DialFace() {
  return (
    <Svg viewBox={VIEW_BOX} width="100%" height="100%">
      <Circle r={59} fill={TICK_COLOR} fillOpacity={0.09} />
      <Path
        d={createTickPath(72, 5)}
        stroke={TICK_COLOR}
        strokeOpacity={0.35}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Path
        d={createTickPath(12, 10)}
        stroke={TICK_COLOR}
        strokeOpacity={0.85}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Text y={-68} fill={TICK_COLOR} fontFamily={FONT_FAMILIES.extraBold} fontSize={13} textAnchor="middle">
        N
      </Text>
    </Svg>
  );
});

const DialArrow = memo(function DialArrow() {
  return (
    <Svg viewBox={VIEW_BOX} width="100%" height="100%">
      <Path d={ARROW_PATH} fill={ARROW_COLOR} stroke={ARROW_COLOR} strokeWidth={5} strokeLinejoin="round" />
    </Svg>
  );
});

function RotatingLayer({ degrees, children }: PropsWithChildren<{ degrees: number }>) {
  const [previousDegrees, setPreviousDegrees] = useState(degrees);
  const unwrappedDegrees = unwrapAngle(previousDegrees, degrees);
  if (unwrappedDegrees !== previousDegrees) setPreviousDegrees(unwrappedDegrees);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      {
        rotate: withTiming(`${unwrappedDegrees}deg`, { duration: DURATIONS_MS.fast, easing: Easing.linear }),
      },
    ],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>{children}</Animated.View>;
}

interface CompassDialProps extends PropsWithChildren {
  size: number;
  /** The direction in which the top of the phone points. */
  headingDegrees?: number;
  /** The direction of the arrow. Without one, `children` are shown in its place. */
  bearingDegrees?: number | null;
}

export function CompassDial({ size, headingDegrees = 0, bearingDegrees = null, children }: CompassDialProps) {
  return (
    <View aria-hidden style={[styles.dial, { width: size, height: size }]}>
      <RotatingLayer degrees={Math.round(-headingDegrees)}>
        <DialFace />
      </RotatingLayer>
      {bearingDegrees === null ? (
        children
      ) : (
        <RotatingLayer degrees={Math.round(bearingDegrees - headingDegrees)}>
          <DialArrow />
        </RotatingLayer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
