import { Pressable, View } from 'react-native';
import type { TileMapProps } from '../../../src/components/map/NativeTileMap';

/** Names its provider and renders each pin as a button. */
export function FakeTileMap({ provider, pins = [], onPinPress }: TileMapProps) {
  return (
    <View testID={`${provider}-tile-map`}>
      {pins.map((pin) => (
        <Pressable key={pin.id} role="button" aria-label={pin.label} onPress={() => onPinPress?.(pin)} />
      ))}
    </View>
  );
}
