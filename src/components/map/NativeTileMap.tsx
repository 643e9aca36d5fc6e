import type { MapViewProps } from './mapTypes';

export type TileMapProps = MapViewProps;

export function NativeTileMap(_props: TileMapProps) {
  return null;
}
