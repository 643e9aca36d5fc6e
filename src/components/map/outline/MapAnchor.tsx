import { projectCoordinates, type Coordinates, type MapBounds, type MapSize } from '@fantail/domain';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { OutlineCamera } from '../../../hooks/map/useOutlineCamera';
import { getScreenPoint } from '../../../utils/outlineCamera';

interface MapAnchorProps extends PropsWithChildren, Pick<OutlineCamera, 'liveCamera'> {
  size: MapSize;
  coordinates: Coordinates;
  /** The content's rectangle in screen points, relative to the position of `coordinates`. */
  frame: MapBounds;
  /** Without it, touches pass through to the map. */
  isPressable?: boolean;
}

/** Keeps its children at `coordinates`, at a constant size, while the camera moves. */
export function MapAnchor({ liveCamera, size, coordinates, frame, isPressable, children }: MapAnchorProps) {
  const { x, y } = projectCoordinates(coordinates);
  const positionStyle = useAnimatedStyle(() => {
    const screenPoint = getScreenPoint({ x, y }, liveCamera.get(), size);
    return { transform: [{ translateX: screenPoint.x }, { translateY: screenPoint.y }] };
  });
  const frameStyle = { left: frame.x, top: frame.y, width: frame.width, height: frame.height };
  return (
    <Animated.View style={[styles.anchor, !isPressable && styles.inert, frameStyle, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
});
