// SCAFFOLD
export function TripScreen() {
  return null;
}
