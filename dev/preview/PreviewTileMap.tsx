// SCAFFOLD
export function PreviewTileMap() {
  return null;
}
