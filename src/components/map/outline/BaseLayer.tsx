import {
  createLinePath,
  formatViewBox,
  getVisibleBounds,
  OUTLINE_BOUNDS,
  OVERVIEW_COAST_PATH,
  unprojectCamera,
  type Coordinates,
  type MapBounds,
  type MapSize,
} from '@fantail/domain';
import { memo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { getMapColors } from '../../../constants/mapTheme';
import { useTheme } from '../../../contexts/ThemeContext';
import type { OutlineCamera } from '../../../hooks/map/useOutlineCamera';
import { getScreenPoint } from '../../../utils/outlineCamera';
import { Terrain } from './Terrain';

/** Android draws an Svg into a bitmap of the view's size, so the canvas exceeds the viewport only by this margin. */
const CANVAS_MARGIN = 48;
const BACKDROP_RESOLUTION = 45;

interface CanvasProps extends PropsWithChildren {
  bounds: MapBounds;
  resolution: number;
}

/** Rasterizes `bounds` at `resolution`, and positions the result in a parent whose coordinates are map units. */
function Canvas({ bounds, resolution, children }: CanvasProps) {
  const size = {
    width: Math.round(bounds.width / resolution),
    height: Math.round(bounds.height / resolution),
  };
  const transform = [{ translateX: bounds.x }, { translateY: bounds.y }, { scale: resolution }];
  const viewBox = formatViewBox({
    ...bounds,
    width: size.width * resolution,
    height: size.height * resolution,
  });
  return (
    <View style={[styles.layer, size, { transform }]}>
      <Svg {...size} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}

interface BaseLayerProps extends Pick<OutlineCamera, 'liveCamera' | 'settledCamera'> {
  size: MapSize;
  /** Adds a coarse coast, which fills the area that a gesture exposes before the canvas is redrawn. */
  hasBackdrop: boolean;
  routeLine?: readonly Coordinates[];
}

/**
 * The outer transform depends only on the live camera, and each canvas's transform only on its own content. A
 * redraw therefore changes nothing on the UI thread, and no frame pairs new content with an old transform.
 */
export const BaseLayer = memo(function BaseLayer({
  liveCamera,
  settledCamera,
  size,
  hasBackdrop,
  routeLine = [],
}: BaseLayerProps) {
  const theme = useTheme();
  const mapColors = getMapColors(theme);
  const { resolution } = settledCamera;
  const bounds = getVisibleBounds(settledCamera, size, hasBackdrop ? CANVAS_MARGIN : 1);
  const routePath = createLinePath(routeLine);

  const cameraStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const origin = getScreenPoint({ x: 0, y: 0 }, camera, size);
    return {
      transform: [{ translateX: origin.x }, { translateY: origin.y }, { scale: 1 / camera.resolution }],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.layer, size, cameraStyle]}>
      {hasBackdrop && (
        <Canvas bounds={OUTLINE_BOUNDS} resolution={BACKDROP_RESOLUTION}>
          <Path d={OVERVIEW_COAST_PATH} fill={mapColors.land} />
        </Canvas>
      )}
      <Canvas bounds={bounds} resolution={resolution}>
        <Rect {...bounds} fill={mapColors.water} />
        <Terrain bounds={bounds} zoom={unprojectCamera(settledCamera).zoom} resolution={resolution} />
        {routePath !== '' && (
          <G fill="none" strokeLinejoin="round" strokeLinecap="round">
            <Path d={routePath} stroke={theme.colors.surface} strokeWidth={5.5 * resolution} />
            <Path d={routePath} stroke={theme.colors.primary} strokeWidth={3 * resolution} />
          </G>
        )}
      </Canvas>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top', pointerEvents: 'none' },
});
