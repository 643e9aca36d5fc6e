import { fitCamera, getMapBounds, type Coordinates } from '@fantail/domain';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { MapHandle } from './mapTypes';
import { MapViewport } from './MapViewport';
import { OutlineMapView, type OutlineMapViewProps } from './outline/OutlineMapView';
import { ZoomButtons } from './ZoomButtons';

const MAX_FIT_ZOOM = 9;

interface OutlineMapProps extends Omit<OutlineMapViewProps, 'size' | 'initialCamera' | 'onCameraChange'> {
  accessibilityLabel: string;
  /** Defaults to the whole mainland. An interactive map uses it only for its first camera. */
  fitCoordinates?: readonly Coordinates[];
  style?: StyleProp<ViewStyle>;
}

function ZoomableOutlineMap({ ref, ...mapProps }: OutlineMapViewProps) {
  const mapRef = useRef<MapHandle>(null);
  const [camera, setCamera] = useState(mapProps.initialCamera);
  const moveTo: MapHandle['moveTo'] = (target) => mapRef.current?.moveTo(target);
  useImperativeHandle(ref, () => ({ moveTo }));
  return (
    <>
      <OutlineMapView {...mapProps} ref={mapRef} onCameraChange={setCamera} />
      <ZoomButtons
        camera={camera}
        onChange={moveTo}
        style={[styles.zoomButtons, { marginBottom: mapProps.bottomInset }]}
      />
    </>
  );
}

/** The bundled vector map, sized by `style`. Unless `isInteractive` is set, it is one static image. */
export function OutlineMap({ accessibilityLabel, fitCoordinates = [], style, ...mapProps }: OutlineMapProps) {
  const { isInteractive, bottomInset = 0 } = mapProps;
  const bounds = getMapBounds(fitCoordinates);
  // The insets keep a fitted marker clear of the zoom buttons and the attribution.
  const sideInsets = isInteractive ? { left: 32, right: 74 } : { left: 24, right: 24 };
  const insets = { ...sideInsets, top: 24, bottom: bottomInset + 36 };
  return (
    <MapViewport
      accessible={!isInteractive}
      role={isInteractive ? 'group' : 'img'}
      aria-label={accessibilityLabel}
      style={style}
    >
      {(size) => {
        const camera = fitCamera(bounds, { size, insets, maxZoom: MAX_FIT_ZOOM });
        if (isInteractive) return <ZoomableOutlineMap {...mapProps} size={size} initialCamera={camera} />;
        return (
          <View aria-hidden style={styles.staticMap}>
            <OutlineMapView key={JSON.stringify(camera)} {...mapProps} size={size} initialCamera={camera} />
          </View>
        );
      }}
    </MapViewport>
  );
}

const styles = StyleSheet.create({
  staticMap: { flex: 1, pointerEvents: 'none' },
  zoomButtons: { position: 'absolute', right: 10, bottom: 24 },
});
