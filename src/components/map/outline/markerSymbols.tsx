import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DIMMED_PIN_OPACITY, MARKER_COLORS, MARKER_SHADOW } from '../../../constants/mapTheme';
import { RADII } from '../../../constants/theme';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import type { MapPin } from '../mapTypes';

export const DISC_DIAMETER = 28;
export const NUMBER_DIAMETER = 24;
export const TEARDROP_SIZE = { width: 44, height: 50 };

const TEARDROP_PATH = 'M22 48C17 40 4 32 4 20a18 18 0 0 1 36 0c0 12-13 20-18 28z';

type PinSymbolProps = Pick<MapPin, 'color' | 'iconName' | 'isDimmed'>;

export function DiscSymbol({ color, iconName, isDimmed }: PinSymbolProps) {
  return (
    <View testID="pin-symbol" style={[styles.disc, { backgroundColor: color }, isDimmed && styles.dimmed]}>
      <Icon name={iconName} size={13} color="onAccent" />
    </View>
  );
}

export function TeardropSymbol({ color, iconName }: PinSymbolProps) {
  return (
    <View style={TEARDROP_SIZE}>
      <Svg {...TEARDROP_SIZE}>
        <Path
          d={TEARDROP_PATH}
          fill={color}
          stroke={MARKER_COLORS.outline}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.teardropIcon}>
        <Icon name={iconName} size={18} color="onAccent" />
      </View>
    </View>
  );
}

export function NumberSymbol({ number }: { number: number }) {
  return (
    <View style={[styles.disc, styles.numberDisc]}>
      <AppText variant="pill" color="onAccent" allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
}

export function DotSymbol() {
  return <View style={[styles.disc, styles.dot]} />;
}

export function UserSymbol() {
  return (
    <View style={styles.userHalo}>
      <View style={[styles.disc, styles.userDot]} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: DISC_DIAMETER,
    height: DISC_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: MARKER_COLORS.outline,
    boxShadow: MARKER_SHADOW,
  },
  dimmed: { opacity: DIMMED_PIN_OPACITY },
  teardropIcon: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
  },
  numberDisc: {
    minWidth: NUMBER_DIAMETER,
    height: NUMBER_DIAMETER,
    paddingHorizontal: 2,
    backgroundColor: MARKER_COLORS.accent,
  },
  dot: { minWidth: 10, height: 10, borderWidth: 1.5, backgroundColor: MARKER_COLORS.accent },
  userHalo: { padding: 10, borderRadius: RADII.pill, backgroundColor: MARKER_COLORS.userHalo },
  userDot: { minWidth: 18, height: 18, borderWidth: 3, backgroundColor: MARKER_COLORS.user },
});
