// SCAFFOLD
export interface CameraViewfinderProps {}

export function NativeCameraViewfinder(props: CameraViewfinderProps) {
  return null;
}
