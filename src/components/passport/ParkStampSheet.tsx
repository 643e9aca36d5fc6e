// SCAFFOLD
export function ParkStampSheet() {
  return null;
}
