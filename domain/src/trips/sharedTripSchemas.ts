import { array, boolean, object, string, type InferType } from 'yup';
import { coordinatesSchema, dateField, dateTimeField, uuidField } from '../common';
import { tripEventSchema } from './tripSchemas';

/** A published place as followers see it. The coordinates are the guide's, never the traveller's. */
const sharedPlaceSchema = coordinatesSchema.shape({
  id: uuidField,
  name: string().required(),
  region: string().defined(),
  summary: string().defined(),
  illustrationId: string().required(),
});

export const visitedPlaceSchema = sharedPlaceSchema.shape({
  firstVisitedAt: dateTimeField,
  lastVisitedAt: dateTimeField,
  isNationalPark: boolean().required(),
});

const sharedEventSchema = tripEventSchema.pick(['id', 'kind', 'text', 'occurredAt']).shape({
  photoUrl: string().defined().nullable(),
  place: sharedPlaceSchema.nullable().default(null),
});

/** Everything that a share link discloses, with one page of events. */
export const sharedTripSchema = object({
  title: string().required(),
  travellerName: string().required(),
  startedAt: dateTimeField,
  lastHeardAt: dateTimeField,
  noSignalUntilDate: dateField.nullable(),
  /** The places of the whole trip, in the order of their first visit. */
  visitedPlaces: array(visitedPlaceSchema).required(),
  /** Newest first. */
  events: array(sharedEventSchema).required(),
  nextCursor: string().defined().nullable(),
});

export type SharedPlace = InferType<typeof sharedPlaceSchema>;
export type VisitedPlace = InferType<typeof visitedPlaceSchema>;
export type SharedEvent = InferType<typeof sharedEventSchema>;
export type SharedTrip = InferType<typeof sharedTripSchema>;
