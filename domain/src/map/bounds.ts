import type { Coordinates } from '../common';
import { projectCoordinates, type MapBounds, type MapPoint } from './projection';

/** The North, South and Stewart islands. */
export const MAINLAND_BOUNDS: MapBounds = { x: 350, y: 400, width: 12_300, height: 17_250 };

/** The mainland and the Chatham Islands. */
export const OUTLINE_BOUNDS: MapBounds = { x: 0, y: 0, width: 18_200, height: 18_000 };

/** Returns the bounding box of `points`, which must not be empty. */
export function getPointBounds(points: readonly MapPoint[]): MapBounds {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Returns the bounding box of `coordinates` in map units, or `MAINLAND_BOUNDS` when the array is empty. */
export function getMapBounds(coordinates: readonly Coordinates[]): MapBounds {
  return coordinates.length === 0 ? MAINLAND_BOUNDS : getPointBounds(coordinates.map(projectCoordinates));
}

export function hasIntersection(first: MapBounds, second: MapBounds): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function containsPoint(bounds: MapBounds, { x, y }: MapPoint): boolean {
  return hasIntersection(bounds, { x, y, width: 0, height: 0 });
}

/** Formats `bounds` as the value of an SVG `viewBox` attribute. */
export function formatViewBox({ x, y, width, height }: MapBounds): string {
  return `${x} ${y} ${width} ${height}`;
}
