// SCAFFOLD
export function MapScreen() {
  return null;
}
