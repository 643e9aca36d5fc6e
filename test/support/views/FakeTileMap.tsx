// SCAFFOLD
export function FakeTileMap() {
  return null;
}
