import { unprojectPoint, type Coordinates, type MapPoint, type MapSize } from '@fantail/domain';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS_MS } from '../../constants/theme';
import { getMapPoint, panCamera, zoomCamera } from '../../utils/outlineCamera';
import type { OutlineCamera } from './useOutlineCamera';

const MAX_TAP_DISTANCE = 12;
const MAX_DOUBLE_TAP_DISTANCE = 40;
const MIN_FLING_POINTS_PER_SECOND = 150;
const FLING_DURATION_MS = 450;
/** A cubic ease-out starts at three times its mean speed, so this travel time continues the finger's speed. */
const FLING_TRAVEL_SECONDS = FLING_DURATION_MS / 1000 / 3;

interface OutlineGestures {
  panAndPinch: ComposedGesture;
  taps: ComposedGesture;
}

/** Returns the outline map's gestures. Their callbacks are worklets, which run on the UI thread. */
export function useOutlineGestures(
  { liveCamera, animateCamera }: OutlineCamera,
  size: MapSize,
  onPress?: (coordinates: Coordinates) => void,
): OutlineGestures {
  const reportPress = (point: MapPoint) => onPress?.(unprojectPoint(point));

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      liveCamera.set(panCamera(liveCamera.get(), { x: changeX, y: changeY }));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const isFling = Math.hypot(velocityX, velocityY) >= MIN_FLING_POINTS_PER_SECOND;
      const offset = { x: velocityX * FLING_TRAVEL_SECONDS, y: velocityY * FLING_TRAVEL_SECONDS };
      if (isFling) animateCamera(panCamera(liveCamera.get(), offset), FLING_DURATION_MS);
      else animateCamera(liveCamera.get(), 0);
    });

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      liveCamera.set(zoomCamera(liveCamera.get(), scaleChange, { x: focalX, y: focalY }, size));
    })
    .onEnd(() => animateCamera(liveCamera.get(), 0));

  const doubleTap = Gesture.Tap()
    .withTestId('map-double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart(({ x, y }) =>
      animateCamera(zoomCamera(liveCamera.get(), 2, { x, y }, size), DURATIONS_MS.normal),
    );

  const singleTap = Gesture.Tap()
    .withTestId('map-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => scheduleOnRN(reportPress, getMapPoint({ x, y }, liveCamera.get(), size)));

  return { panAndPinch: Gesture.Simultaneous(pan, pinch), taps: Gesture.Exclusive(doubleTap, singleTap) };
}
