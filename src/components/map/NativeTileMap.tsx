// SCAFFOLD
export interface TileMapProps {}

export function NativeTileMap(props: TileMapProps) {
  return null;
}
