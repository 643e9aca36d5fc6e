import { projectCamera, type Coordinates } from '@fantail/domain';
import { useImperativeHandle } from 'react';
import { Text, View } from 'react-native';
import { getMapColors } from '../../../constants/mapTheme';
import { DURATIONS_MS, FONT_FAMILIES } from '../../../constants/theme';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useOutlineCamera } from '../../../hooks/map/useOutlineCamera';
import type { MapViewProps, NumberedMarker } from '../mapTypes';
import { BaseLayer } from './BaseLayer';
import { GestureSurface } from './GestureSurface';
import { OverlayLayer } from './OverlayLayer';

export interface OutlineMapViewProps extends MapViewProps {
  numberedMarkers?: readonly NumberedMarker[];
  routeLine?: readonly Coordinates[];
  /** The height of the system bar that covers the bottom of the map. */
  bottomInset?: number;
}

/** The bundled vector map at a known `size`. It needs no network and no key. */
export function OutlineMapView({
  ref,
  size,
  initialCamera,
  isInteractive = false,
  routeLine,
  bottomInset,
  onCameraChange,
  onPress,
  ...overlayProps
}: OutlineMapViewProps) {
  const styles = useStyles();
  const camera = useOutlineCamera(initialCamera, onCameraChange);
  const { liveCamera, settledCamera, animateCamera } = camera;
  useImperativeHandle(ref, () => ({
    moveTo: (target) => animateCamera(projectCamera(target), DURATIONS_MS.normal),
  }));

  const layerProps = { liveCamera, settledCamera, size };
  const overlay = <OverlayLayer {...layerProps} {...overlayProps} isInteractive={isInteractive} />;
  return (
    <View testID="outline-map" style={styles.map}>
      <BaseLayer {...layerProps} hasBackdrop={isInteractive} routeLine={routeLine} />
      {isInteractive ? (
        <GestureSurface camera={camera} size={size} onPress={onPress}>
          {overlay}
        </GestureSurface>
      ) : (
        overlay
      )}
      <Text allowFontScaling={false} style={[styles.attribution, { marginBottom: bottomInset }]}>
        © OpenStreetMap
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: getMapColors(theme).water },
  attribution: {
    position: 'absolute',
    right: 8,
    bottom: 5,
    paddingHorizontal: 4,
    borderRadius: 4,
    backgroundColor: getMapColors(theme).water,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 9,
    color: getMapColors(theme).townLabel,
    pointerEvents: 'none',
  },
}));
