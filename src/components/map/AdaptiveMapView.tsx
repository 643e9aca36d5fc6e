import { Platform } from 'react-native';
import { useNativeViews } from '../../contexts/NativeViewsContext';
import { useServices } from '../../contexts/ServicesContext';
import { useMapSource } from '../../hooks/map/useMapSource';
import { useRefocusCount } from '../../hooks/map/useRefocusCount';
import type { MapViewProps } from './mapTypes';
import { OutlineMapView } from './outline/OutlineMapView';

/** Renders the tile map when it is available and chosen, and the outline map otherwise. */
export function AdaptiveMapView(props: MapViewProps) {
  const { TileMap } = useNativeViews();
  const { hasGoogleMapsKey } = useServices().config;
  const { source } = useMapSource();
  const refocusCount = useRefocusCount();
  // On Android, react-native-maps 1.27 restores the markers that were removed while its screen was hidden.
  const tileMapKey = Platform.OS === 'android' && props.isInteractive ? refocusCount : undefined;
  if (!source) return null;
  if (source === 'outline') return <OutlineMapView {...props} />;
  return <TileMap key={tileMapKey} {...props} provider={hasGoogleMapsKey ? 'google' : 'apple'} />;
}
