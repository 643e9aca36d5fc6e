import { useNativeViews } from '../../contexts/NativeViewsContext';
import { useServices } from '../../contexts/ServicesContext';
import { useMapSource } from '../../hooks/map/useMapSource';
import type { MapViewProps } from './mapTypes';
import { OutlineMapView } from './outline/OutlineMapView';

/** Renders the tile map when it is available and chosen, and the outline map otherwise. */
export function AdaptiveMapView(props: MapViewProps) {
  const { TileMap } = useNativeViews();
  const { hasGoogleMapsKey } = useServices().config;
  const { source } = useMapSource();
  if (!source) return null;
  if (source === 'outline') return <OutlineMapView {...props} />;
  return <TileMap {...props} provider={hasGoogleMapsKey ? 'google' : 'apple'} />;
}
