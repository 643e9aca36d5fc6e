// SCAFFOLD
export function FakeCameraViewfinder() {
  return null;
}
