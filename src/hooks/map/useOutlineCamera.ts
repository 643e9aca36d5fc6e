import { projectCamera, unprojectCamera, type MapCamera, type ProjectedCamera } from '@fantail/domain';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampCamera } from '../../utils/outlineCamera';

export interface OutlineCamera {
  /** Changes on every frame of a gesture, on the UI thread. */
  liveCamera: SharedValue<ProjectedCamera>;
  /** The camera at the end of the last gesture or animation. React renders from this one. */
  settledCamera: ProjectedCamera;
  /** Can be called from either thread. */
  animateCamera: (target: ProjectedCamera, durationMs: number) => void;
}

export function useOutlineCamera(
  initialCamera: MapCamera,
  onCameraChange?: (camera: MapCamera) => void,
): OutlineCamera {
  const [settledCamera, setSettledCamera] = useState(() => clampCamera(projectCamera(initialCamera)));
  const liveCamera = useSharedValue(settledCamera);

  const reportCamera = useEffectEvent((camera: ProjectedCamera) => onCameraChange?.(unprojectCamera(camera)));
  useEffect(() => {
    reportCamera(settledCamera);
  }, [settledCamera]);

  const animateCamera = useCallback(
    (target: ProjectedCamera, durationMs: number) => {
      'worklet';
      const clampedTarget = clampCamera(target);
      const config = { duration: durationMs, easing: Easing.out(Easing.cubic) };
      liveCamera.set(
        withTiming(clampedTarget, config, (isFinished) => {
          // An interrupted animation also settles, so that a series of flings keeps drawing new areas.
          scheduleOnRN(setSettledCamera, isFinished ? clampedTarget : liveCamera.get());
        }),
      );
    },
    [liveCamera],
  );

  return { liveCamera, settledCamera, animateCamera };
}
