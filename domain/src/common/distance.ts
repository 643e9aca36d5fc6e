import type { Coordinates } from './fields';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance. The haversine formula is periodic, so it holds across longitude 180°. */
export function calculateDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const latDelta = (destination.lat - origin.lat) * RADIANS_PER_DEGREE;
  const lngDelta = (destination.lng - origin.lng) * RADIANS_PER_DEGREE;
  const cosineProduct =
    Math.cos(origin.lat * RADIANS_PER_DEGREE) * Math.cos(destination.lat * RADIANS_PER_DEGREE);
  const haversine = Math.sin(latDelta / 2) ** 2 + cosineProduct * Math.sin(lngDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial great-circle bearing, clockwise from true north, in the range [0, 360). */
export function calculateBearingDegrees(origin: Coordinates, destination: Coordinates): number {
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const destinationLat = destination.lat * RADIANS_PER_DEGREE;
  const lngDelta = (destination.lng - origin.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(lngDelta) * Math.cos(destinationLat);
  const north =
    Math.cos(originLat) * Math.sin(destinationLat) -
    Math.sin(originLat) * Math.cos(destinationLat) * Math.cos(lngDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}
