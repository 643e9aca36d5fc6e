// SCAFFOLD
export function PreviewCameraViewfinder() {
  return null;
}
