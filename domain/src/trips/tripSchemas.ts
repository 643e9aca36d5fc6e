import { boolean, object, string, type InferType } from 'yup';
import { dateField, dateTimeField, revisionField, uidField, uuidField } from '../common';

export const MAX_TRIP_EVENT_TEXT_LENGTH = 1000;

/** A `trips/{id}` document. */
export const tripSchema = object({
  id: uuidField,
  userId: uidField,
  shareToken: string().required(),
  title: string().required(),
  active: boolean().required(),
  startedAt: dateTimeField,
  endedAt: dateTimeField.nullable(),
  noSignalUntilDate: dateField.nullable(),
});

/** A `trips/{id}/events/{id}` document. A deleted event is a tombstone, so a late write cannot restore it. */
export const tripEventSchema = object({
  id: uuidField,
  tripId: uuidField,
  kind: string()
    .required()
    .oneOf(['check_off', 'update'] as const),
  placeId: uuidField.nullable(),
  activityId: uuidField.nullable(),
  /** The text of an update, or the title of a checked-off activity. */
  text: string().defined().max(MAX_TRIP_EVENT_TEXT_LENGTH).nullable(),
  photoKey: string().defined().nullable(),
  occurredAt: dateTimeField,
  /** The time at which the event was sent, which can be days after `occurredAt`. */
  createdAt: dateTimeField,
  isRemoved: boolean().required(),
  revision: revisionField,
});

export type Trip = InferType<typeof tripSchema>;
export type TripEvent = InferType<typeof tripEventSchema>;
