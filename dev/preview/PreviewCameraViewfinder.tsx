import { Asset } from 'expo-asset';
import { Image } from 'expo-image';
import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraViewfinderProps } from '../../src/components/camera/NativeCameraViewfinder';

const SCENES = {
  back: require('../../src/assets/illustrations/taranaki-maunga.webp'),
  front: require('../../src/assets/illustrations/cathedral-cove.webp'),
};

/** Stands in for the camera with an illustration. It fails when the illustration cannot be fetched. */
export function PreviewCameraViewfinder({ ref, facing, onReady, onFailure }: CameraViewfinderProps) {
  const { uri } = Asset.fromModule(SCENES[facing]);
  useImperativeHandle(ref, () => ({ takePhoto: async () => (await fetch(uri)).url }));
  return <Image source={{ uri }} onLoad={onReady} onError={onFailure} style={StyleSheet.absoluteFill} />;
}
