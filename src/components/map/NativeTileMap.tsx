import { convertCameraToRegion, convertRegionToCamera } from '@fantail/domain';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  PROVIDER_DEFAULT,
  PROVIDER_GOOGLE,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import { getMapColors } from '../../constants/mapTheme';
import { DURATIONS_MS } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { MapViewProps } from './mapTypes';
import { createGoogleMapStyle } from './tiles/createGoogleMapStyle';
import { TileMarkers } from './tiles/TileMarkers';

export interface TileMapProps extends MapViewProps {
  provider: 'google' | 'apple';
}

export function NativeTileMap({
  ref,
  provider,
  size,
  initialCamera,
  isInteractive = false,
  userLocation,
  onCameraChange,
  onPress,
  ...markerProps
}: TileMapProps) {
  const theme = useTheme();
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => convertCameraToRegion(initialCamera, size));
  const [zoom, setZoom] = useState(initialCamera.zoom);

  useImperativeHandle(ref, () => ({
    moveTo: (camera) =>
      mapRef.current?.animateToRegion(convertCameraToRegion(camera, size), DURATIONS_MS.normal),
  }));

  function handleRegionChange(region: Region): void {
    const camera = convertRegionToCamera(region, size);
    setZoom(camera.zoom);
    onCameraChange?.(camera);
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action !== 'marker-press') onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      testID="tile-map"
      style={StyleSheet.absoluteFill}
      provider={provider === 'google' ? PROVIDER_GOOGLE : PROVIDER_DEFAULT}
      initialRegion={initialRegion}
      customMapStyle={createGoogleMapStyle(getMapColors(theme))}
      userInterfaceStyle={theme.isDark ? 'dark' : 'light'}
      liteMode={!isInteractive}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // The zoom is derived from the region's width, which requires a flat, north-up map.
      rotateEnabled={false}
      pitchEnabled={false}
      // On iOS this prop shows the permission prompt, so it is set only once a location is known.
      showsUserLocation={Boolean(userLocation)}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
    >
      <TileMarkers {...markerProps} zoom={zoom} />
    </MapView>
  );
}
