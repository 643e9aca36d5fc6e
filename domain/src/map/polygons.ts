import type { MapPoint } from './projection';

/** Applies the even-odd rule to a ray that runs east from the point. */
export function isInsidePolygon({ x, y }: MapPoint, polygon: MapPoint[]): boolean {
  const crossedEdges = polygon.filter((start, index) => {
    const end = polygon[(index + 1) % polygon.length] ?? start;
    const isStartSouth = start.y > y;
    const isEndSouth = end.y > y;
    if (isStartSouth === isEndSouth) return false;
    return x < start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
  });
  return crossedEdges.length % 2 === 1;
}

function getSegmentDistance({ x, y }: MapPoint, start: MapPoint, end: MapPoint): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const ratio = squaredLength && ((x - start.x) * deltaX + (y - start.y) * deltaY) / squaredLength;
  const clampedRatio = Math.max(0, Math.min(1, ratio));
  return Math.hypot(start.x + clampedRatio * deltaX - x, start.y + clampedRatio * deltaY - y);
}

/** Returns the distance in map units from `point` to the nearest edge of `polygon`, which can be a single point. */
export function getBoundaryDistance(point: MapPoint, polygon: MapPoint[]): number {
  return Math.min(
    ...polygon.map((start, index) => getSegmentDistance(point, start, polygon.at(index - 1) ?? start)),
  );
}
