import type { LabelSide } from '@fantail/domain';
import { Text, View, type TextStyle } from 'react-native';
import { getMapColors } from '../../../constants/mapTheme';
import { FONT_FAMILIES, RADII } from '../../../constants/theme';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { LABEL_LINE_HEIGHT, type MapLabel } from './createLabels';

const TOWN_DOT_RADIUS = 3;

const TEXT_ALIGNMENTS: Record<LabelSide, TextStyle['textAlign']> = {
  right: 'left',
  left: 'right',
  bottom: 'center',
  top: 'center',
};

export function LabelText({ label: { name, kind, side, frame } }: { label: MapLabel }) {
  const styles = useStyles();
  const dotPosition = { left: -frame.x - TOWN_DOT_RADIUS, top: -frame.y - TOWN_DOT_RADIUS };
  return (
    <View aria-hidden style={styles.label}>
      {kind === 'town' && <View style={[styles.townDot, dotPosition]} />}
      <Text
        allowFontScaling={false}
        numberOfLines={frame.height / LABEL_LINE_HEIGHT}
        style={[styles.text, styles[kind], { textAlign: TEXT_ALIGNMENTS[side] }]}
      >
        {name}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => {
  const mapColors = getMapColors(theme);
  return {
    label: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
    townDot: {
      position: 'absolute',
      width: 2 * TOWN_DOT_RADIUS,
      height: 2 * TOWN_DOT_RADIUS,
      borderRadius: RADII.pill,
      borderWidth: 1.5,
      borderColor: mapColors.townLabel,
      backgroundColor: theme.colors.surface,
    },
    text: {
      fontFamily: FONT_FAMILIES.medium,
      fontSize: 11,
      lineHeight: LABEL_LINE_HEIGHT,
      textShadowColor: mapColors.land,
      textShadowOffset: { width: 0, height: 0 },
      textShadowRadius: 2,
    },
    pin: { fontFamily: FONT_FAMILIES.bold, color: theme.colors.text },
    town: { color: mapColors.townLabel },
    water: { color: mapColors.waterLabel, letterSpacing: 0.4, textShadowColor: mapColors.water },
  };
});
