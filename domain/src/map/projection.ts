import type { Coordinates } from '../common';

/** One map unit is about 85 m at New Zealand's latitude, so integer path coordinates are precise enough. */
export const MAP_UNITS_PER_DEGREE = 1000;

const ORIGIN: Coordinates = { lat: -34, lng: 166 };
const MAX_MERCATOR_LAT = 85;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A position in map units. `x` increases to the east and `y` to the south. */
export interface MapPoint {
  x: number;
  y: number;
}

export interface MapBounds extends MapPoint {
  width: number;
  height: number;
}

function getMercatorDegrees(lat: number): number {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** Applies Web Mercator. Western longitudes continue past 180°, so the Chatham Islands lie east of the mainland. */
export function projectCoordinates({ lat, lng }: Coordinates): MapPoint {
  const unwrappedLng = lng < 0 ? lng + 360 : lng;
  return {
    x: (unwrappedLng - ORIGIN.lng) * MAP_UNITS_PER_DEGREE,
    y: (getMercatorDegrees(ORIGIN.lat) - getMercatorDegrees(lat)) * MAP_UNITS_PER_DEGREE,
  };
}

/** The inverse of `projectCoordinates`. The returned `lng` is in the range [-180, 180]. */
export function unprojectPoint({ x, y }: MapPoint): Coordinates {
  const unwrappedLng = ORIGIN.lng + x / MAP_UNITS_PER_DEGREE;
  const mercatorDegrees = getMercatorDegrees(ORIGIN.lat) - y / MAP_UNITS_PER_DEGREE;
  return {
    lat: Math.atan(Math.sinh(mercatorDegrees * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE,
    lng: unwrappedLng > 180 ? unwrappedLng - 360 : unwrappedLng,
  };
}

/** Returns the SVG path of the polyline through `line`, in map units. */
export function createLinePath(line: readonly Coordinates[]): string {
  return line
    .map(projectCoordinates)
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${Math.round(x)} ${Math.round(y)}`)
    .join('');
}
