import { array, number, object, string, type InferType } from 'yup';
import type { NamedCoordinates } from '../catalog';
import { coordinatesSchema, dateField, uuidField, type Coordinates } from '../common';
import { findNearestAirportCity } from './airportCities';
import type { RoadGraph } from './createRoadGraph';

/** Every road segment takes less than this in a campervan, so each day makes progress within its limit. */
export const MIN_DRIVING_HOURS_PER_DAY = 2;
export const MAX_DRIVING_HOURS_PER_DAY = 10;

const locationSchema = coordinatesSchema.shape({ name: string().required() });

/** The stored choices from which a plan is derived. A null `start` or `startDate` selects the default. */
export const routePlanSettingsSchema = object({
  start: locationSchema.nullable().default(null),
  endKind: string()
    .required()
    .oneOf(['roundTrip', 'lastStop', 'location'] as const),
  /** Set when `endKind` is "location". */
  end: locationSchema.nullable().default(null),
  startDate: dateField.nullable(),
  drivingHoursPerDay: number().required().min(MIN_DRIVING_HOURS_PER_DAY).max(MAX_DRIVING_HOURS_PER_DAY),
  vehicle: string()
    .required()
    .oneOf(['car', 'campervan'] as const),
  excludedPlaceIds: array(uuidField).required(),
});

export type RoutePlanSettings = InferType<typeof routePlanSettingsSchema>;

/** The settings with their defaults filled in. */
export interface RoutePlanOptions extends RoutePlanSettings {
  start: NamedCoordinates;
  startDate: string;
}

export const DEFAULT_ROUTE_PLAN_SETTINGS: RoutePlanSettings = {
  start: null,
  endKind: 'roundTrip',
  end: null,
  startDate: null,
  drivingHoursPerDay: 5,
  vehicle: 'car',
  excludedPlaceIds: [],
};

export function resolveRoutePlanOptions(
  graph: RoadGraph,
  settings: RoutePlanSettings,
  stops: Coordinates[],
  today: string,
): RoutePlanOptions {
  const start = settings.start ?? findNearestAirportCity(graph, stops);
  return { ...settings, start, startDate: settings.startDate ?? today };
}
