import type { Coordinates } from '../common';

/** Formats as "-44.67160, 167.92560", which is precise to about 1 m and which map apps accept as a search. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
