import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

export const TIMELINE_MARKER_SIZE = 44;

interface TimelineRowProps extends PropsWithChildren {
  /** Without a marker, the row shows the dotted line that joins two markers. */
  marker?: ReactNode;
}

export function TimelineRow({ marker, children }: TimelineRowProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        {marker ?? (
          <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Line
              x1="50%"
              x2="50%"
              y1={3}
              y2="100%"
              stroke={colors.textSecondary}
              strokeOpacity={0.5}
              strokeWidth={2}
              strokeDasharray="0.1 6"
              strokeLinecap="round"
            />
          </Svg>
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SPACING.gap, flexDirection: 'row', gap: SPACING.gap },
  rail: { width: TIMELINE_MARKER_SIZE },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
});
