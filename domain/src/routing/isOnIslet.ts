import { getPointBounds, hasIntersection } from '../map/bounds';
import { getBoundaryDistance, isInsidePolygon } from '../map/polygons';
import type { MapBounds, MapPoint } from '../map/projection';
import isletGeometry from './islets.json';

/** About 170 m in map units, to allow for the error of the coast geometry. */
const SHORE_MARGIN = 2;

/** An island without a road link, inside the boundary of a main island. The smallest have a one-point `polygon`. */
export interface Islet {
  bounds: MapBounds;
  polygon: MapPoint[];
}

/** Parses one SVG subpath: an absolute point followed by relative points, all of integers. */
function parsePolygon(subpath: string): MapPoint[] {
  let point = { x: 0, y: 0 };
  return [...subpath.matchAll(/(-?\d+) ?(-?\d+)/g)].map(([, offsetX, offsetY]) => {
    point = { x: point.x + Number(offsetX), y: point.y + Number(offsetY) };
    return point;
  });
}

export function parseIslets(): Islet[] {
  const polygons = isletGeometry.path.split('M').slice(1).map(parsePolygon);
  return polygons.map((polygon) => ({ bounds: getPointBounds(polygon), polygon }));
}

export function isOnIslet(islets: Islet[], point: MapPoint): boolean {
  const size = 2 * SHORE_MARGIN;
  const searchBounds = { x: point.x - SHORE_MARGIN, y: point.y - SHORE_MARGIN, width: size, height: size };
  return islets.some(
    ({ bounds, polygon }) =>
      hasIntersection(bounds, searchBounds) &&
      (isInsidePolygon(point, polygon) || getBoundaryDistance(point, polygon) < SHORE_MARGIN),
  );
}
