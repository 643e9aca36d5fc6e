import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { DIMMED_PIN_OPACITY, MARKER_SHADOW } from '../../../constants/mapTheme';
import { RADII } from '../../../constants/theme';
import { createThemedStyles, useTheme } from '../../../contexts/ThemeContext';
import { AppText } from '../../common/AppText';
import { getCategoryIconColor } from '../../places/categoryAppearance';
import type { MapPin } from '../mapTypes';

const DIAMETER = 30;
const RING_RADIUS = 11.75;
const RING_WIDTH = 3.5;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

interface RingSegment extends Pick<MapPin, 'color' | 'isDimmed'> {
  start: number;
  length: number;
}

function createRingSegments(pins: MapPin[]): RingSegment[] {
  const getSortKey = ({ color, isDimmed }: Pick<MapPin, 'color' | 'isDimmed'>) =>
    `${color}${isDimmed ? 1 : 0}`;
  const sortedPins = [...pins].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
  const pinLength = RING_LENGTH / pins.length;
  const segments: RingSegment[] = [];
  sortedPins.forEach((pin, index) => {
    const lastSegment = segments.at(-1);
    if (lastSegment && getSortKey(lastSegment) === getSortKey(pin)) lastSegment.length += pinLength;
    else
      segments.push({
        color: pin.color,
        isDimmed: pin.isDimmed,
        start: index * pinLength,
        length: pinLength,
      });
  });
  return segments;
}

/** The number of `pins`, inside a ring that shows the share of each category colour. */
export function ClusterSymbol({ pins }: { pins: MapPin[] }) {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={styles.cluster}>
      <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        {createRingSegments(pins).map((segment) => (
          <Circle
            key={segment.start}
            cx={DIAMETER / 2}
            cy={DIAMETER / 2}
            r={RING_RADIUS}
            fill="none"
            stroke={getCategoryIconColor(segment, theme)}
            strokeOpacity={segment.isDimmed ? DIMMED_PIN_OPACITY : 1}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[0, segment.start, segment.length, RING_LENGTH]}
          />
        ))}
      </Svg>
      <AppText variant="pill" allowFontScaling={false} style={styles.count}>
        {pins.length}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cluster: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: MARKER_SHADOW,
  },
  count: { fontSize: 11 },
}));
