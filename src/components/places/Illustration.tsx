import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { ILLUSTRATIONS } from '../../assets/illustrations';

/** A bundled illustration that fills its parent. */
export function Illustration({ illustrationId }: { illustrationId: string }) {
  return (
    <Image
      source={ILLUSTRATIONS[illustrationId]}
      recyclingKey={illustrationId}
      style={StyleSheet.absoluteFill}
    />
  );
}
