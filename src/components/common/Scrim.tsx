import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type DimensionValue } from 'react-native';

const SCRIM_COLORS = {
  top: ['rgba(14, 12, 28, 0.55)', 'rgba(14, 12, 28, 0.22)', 'rgba(14, 12, 28, 0)'],
  bottom: ['rgba(14, 12, 28, 0)', 'rgba(14, 12, 28, 0.56)', 'rgba(14, 12, 28, 0.78)'],
} as const;

interface ScrimProps {
  edge?: 'top' | 'bottom';
  /** On a phone, a percentage is of the parent's height less its padding. */
  height?: DimensionValue;
}

/** Darkens one edge of a picture, so that white text on it stays readable. */
export function Scrim({ edge = 'bottom', height = '62%' }: ScrimProps) {
  return <LinearGradient colors={SCRIM_COLORS[edge]} style={[styles.scrim, { [edge]: 0, height }]} />;
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
