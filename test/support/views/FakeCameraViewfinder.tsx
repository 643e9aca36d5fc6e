import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { CameraViewfinderProps } from '../../../src/components/camera/NativeCameraViewfinder';

export const CAMERA_PHOTO_URI = 'file:///cache/camera.jpg';

export function FakeCameraViewfinder({ ref, facing, flash, onReady }: CameraViewfinderProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => CAMERA_PHOTO_URI }));
  useEffect(() => onReady(), [onReady]);
  return <View aria-label={`Viewfinder: ${facing} camera, flash ${flash}`} />;
}
