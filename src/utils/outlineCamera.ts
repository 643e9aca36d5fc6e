import {
  getResolution,
  OUTLINE_BOUNDS,
  type MapPoint,
  type MapSize,
  type ProjectedCamera,
} from '@fantail/domain';

export const MIN_OUTLINE_ZOOM = 3;
/** The bundled coast is accurate to about 100 m, which is 4 points at this zoom. */
export const MAX_OUTLINE_ZOOM = 12;

const MIN_RESOLUTION = getResolution(MAX_OUTLINE_ZOOM);
const MAX_RESOLUTION = getResolution(MIN_OUTLINE_ZOOM);

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Keeps the centre over New Zealand and the zoom within the outline map's range. */
export function clampCamera({ x, y, resolution }: ProjectedCamera): ProjectedCamera {
  'worklet';
  return {
    x: clampValue(x, OUTLINE_BOUNDS.x, OUTLINE_BOUNDS.x + OUTLINE_BOUNDS.width),
    y: clampValue(y, OUTLINE_BOUNDS.y, OUTLINE_BOUNDS.y + OUTLINE_BOUNDS.height),
    resolution: clampValue(resolution, MIN_RESOLUTION, MAX_RESOLUTION),
  };
}

export function getScreenPoint(mapPoint: MapPoint, camera: ProjectedCamera, size: MapSize): MapPoint {
  'worklet';
  return {
    x: (mapPoint.x - camera.x) / camera.resolution + size.width / 2,
    y: (mapPoint.y - camera.y) / camera.resolution + size.height / 2,
  };
}

export function getMapPoint(screenPoint: MapPoint, camera: ProjectedCamera, size: MapSize): MapPoint {
  'worklet';
  return {
    x: camera.x + (screenPoint.x - size.width / 2) * camera.resolution,
    y: camera.y + (screenPoint.y - size.height / 2) * camera.resolution,
  };
}

/** Moves the map's content by `offset` screen points. */
export function panCamera({ x, y, resolution }: ProjectedCamera, offset: MapPoint): ProjectedCamera {
  'worklet';
  return clampCamera({ x: x - offset.x * resolution, y: y - offset.y * resolution, resolution });
}

/** Magnifies the map by `factor` and keeps the position under the screen point `focalPoint` in place. */
export function zoomCamera(
  camera: ProjectedCamera,
  factor: number,
  focalPoint: MapPoint,
  size: MapSize,
): ProjectedCamera {
  'worklet';
  const resolution = clampValue(camera.resolution / factor, MIN_RESOLUTION, MAX_RESOLUTION);
  const resolutionDelta = camera.resolution - resolution;
  return clampCamera({
    x: camera.x + (focalPoint.x - size.width / 2) * resolutionDelta,
    y: camera.y + (focalPoint.y - size.height / 2) * resolutionDelta,
    resolution,
  });
}
