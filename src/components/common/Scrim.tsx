import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type DimensionValue } from 'react-native';

const SCRIM_COLORS = {
  top: ['rgba(14, 12, 28, 0.55)', 'rgba(14, 12, 28, 0.22)', 'rgba(14, 12, 28, 0)'],
  bottom: ['rgba(14, 12, 28, 0)', 'rgba(14, 12, 28, 0.56)', 'rgba(14, 12, 28, 0.78)'],
} as const;

interface ScrimProps {
  edge?: 'top' | 'bottom';
  height?: DimensionValue;
}

/** Darkens one edge of a picture, so that white text on it stays readable. */
export function Scrim({ edge = 'bottom', height = '62%' }: ScrimProps) {
  return (
    // Yoga subtracts the parent's padding before it resolves a percentage `height`, and this view has none.
    <View style={styles.frame}>
      <LinearGradient colors={SCRIM_COLORS[edge]} style={[styles.scrim, { [edge]: 0, height }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  scrim: { position: 'absolute', left: 0, right: 0 },
});
