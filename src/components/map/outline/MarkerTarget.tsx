import { Pressable, StyleSheet, View } from 'react-native';
import { RADII } from '../../../constants/theme';
import type { OutlineMarker } from './createMarkers';

export function MarkerTarget({ marker }: { marker: OutlineMarker }) {
  const { symbol, label, hint, isSelected, onPress } = marker;
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} style={[styles.target, styles.inert]}>
        {symbol}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityHint={hint}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      {symbol}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // On Android, Gesture Handler passes a touch through a view without a background drawable to the map's tap
  // gesture. A border radius creates that drawable.
  target: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
  inert: { pointerEvents: 'none' },
  pressed: { transform: [{ scale: 1.15 }] },
});
