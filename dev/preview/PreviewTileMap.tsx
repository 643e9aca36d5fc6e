// A browser has no native map view, so the preview passes the outline map in as its tile map.
export { OutlineMapView as PreviewTileMap } from '../../src/components/map/outline/OutlineMapView';
