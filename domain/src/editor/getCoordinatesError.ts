import type { Coordinates } from '../common';

/** Bounding boxes of the North Island, the South Island with Rakiura, and the Chatham Islands. */
const NEW_ZEALAND_BOUNDS = [
  { south: -41.8, north: -34, west: 171.9, east: 178.8 },
  { south: -47.5, north: -40.3, west: 166.2, east: 174.6 },
  { south: -44.6, north: -43.4, west: -177.1, east: -175.7 },
];

export function isInNewZealand({ lat, lng }: Coordinates): boolean {
  return NEW_ZEALAND_BOUNDS.some(
    ({ south, north, west, east }) => lat >= south && lat <= north && lng >= west && lng <= east,
  );
}

/** Returns a message for the editor that names the cause, or null when the coordinates are in New Zealand. */
export function getCoordinatesError({ lat, lng }: Coordinates): string | null {
  if (isInNewZealand({ lat, lng })) return null;
  if (isInNewZealand({ lat: lng, lng: lat }))
    return `Latitude and longitude look swapped. Did you mean ${lng}, ${lat}?`;
  if (isInNewZealand({ lat: -lat, lng }))
    return `New Zealand is south of the equator. Did you mean ${-lat}, ${lng}?`;
  if (isInNewZealand({ lat, lng: -lng }))
    return `The longitude has the wrong sign. Did you mean ${lat}, ${-lng}?`;
  return 'That point is outside New Zealand’s main islands and the Chathams';
}
