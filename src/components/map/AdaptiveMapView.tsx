import { useNativeViews } from '../../contexts/NativeViewsContext';
import { useMapSource } from '../../hooks/map/useMapSource';
import type { MapViewProps } from './mapTypes';
import { OutlineMapView } from './outline/OutlineMapView';

/** Renders the tile map when it is available and chosen, and the outline map otherwise. */
export function AdaptiveMapView(props: MapViewProps) {
  const { TileMap } = useNativeViews();
  const { source } = useMapSource();
  if (!source) return null;
  return source === 'tiles' ? <TileMap {...props} /> : <OutlineMapView {...props} />;
}
