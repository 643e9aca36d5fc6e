import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type Ref } from 'react';
import { StyleSheet } from 'react-native';

export interface CameraViewfinderHandle {
  /** Resolves with the URI of a temporary file. It is valid only after `onReady`. */
  takePhoto(): Promise<string>;
}

export interface CameraViewfinderProps {
  ref: Ref<CameraViewfinderHandle>;
  facing: 'back' | 'front';
  flash: 'auto' | 'on' | 'off';
  onReady: () => void;
  onFailure: () => void;
}

/** Fills its parent, which has an aspect ratio of 3:4. */
export function NativeCameraViewfinder({ ref, facing, flash, onReady, onFailure }: CameraViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync({ quality: 0.9 });
      if (!picture) throw new Error('takePhoto requires a mounted camera view');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      flash={flash}
      ratio="4:3"
      // The app is locked to portrait, and iOS would otherwise store a landscape photo on its side.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
