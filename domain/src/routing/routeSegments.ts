import type { Coordinates } from '../common';
import type { RoutePoint } from './RoadNetwork';

export const TRAVEL_MODES = ['road', 'vehicleFerry', 'passengerBoat'] as const;

export interface RouteSegment {
  origin: RoutePoint;
  destination: RoutePoint;
  mode: (typeof TRAVEL_MODES)[number];
  /** The name of a ferry or boat service. */
  serviceName: string | null;
  distanceKm: number;
  /** Includes `checkInMinutes`. */
  durationMinutes: number;
  checkInMinutes: number;
  via: Coordinates[];
}

export interface RouteTotals {
  /** The distance by road. Crossings are left out, as in published distance tables. */
  distanceKm: number;
  /** The time in all modes, including check-in. */
  durationMinutes: number;
  drivingMinutes: number;
}

export function calculateRouteTotals(segments: RouteSegment[]): RouteTotals {
  const totals = { distanceKm: 0, durationMinutes: 0, drivingMinutes: 0 };
  for (const { mode, distanceKm, durationMinutes } of segments) {
    totals.durationMinutes += durationMinutes;
    if (mode !== 'road') continue;
    totals.distanceKm += distanceKm;
    totals.drivingMinutes += durationMinutes;
  }
  return totals;
}

/** Joins each run of consecutive road segments into one. */
export function mergeRoadSegments(segments: RouteSegment[]): RouteSegment[] {
  const mergedSegments: RouteSegment[] = [];
  for (const segment of segments) {
    const previous = mergedSegments.at(-1);
    if (previous?.mode === 'road' && segment.mode === 'road') {
      previous.via.push(segment.origin, ...segment.via);
      previous.destination = segment.destination;
      previous.distanceKm += segment.distanceKm;
      previous.durationMinutes += segment.durationMinutes;
    } else {
      mergedSegments.push({ ...segment, via: [...segment.via] });
    }
  }
  return mergedSegments;
}

export function getRouteLine(segments: RouteSegment[]): Coordinates[] {
  return segments.flatMap(({ origin, via, destination }, index) =>
    index === 0 ? [origin, ...via, destination] : [...via, destination],
  );
}
