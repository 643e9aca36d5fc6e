import { boolean, object, string, type InferType } from 'yup';
import { dateField, dateTimeField, revisionField, uidField, uuidField } from '../common';

export const MAX_TRIP_TITLE_LENGTH = 60;
export const MAX_TRIP_EVENT_TEXT_LENGTH = 1000;

export const tripTitleField = string()
  .transform((title: unknown) => (typeof title === 'string' ? title.replace(/\s+/g, ' ').trim() : title))
  .required('Give your trip a name')
  .max(MAX_TRIP_TITLE_LENGTH, `Keep the name to ${MAX_TRIP_TITLE_LENGTH} characters`);

export const tripUpdateTextField = string()
  .trim()
  .required('Write a few words for your followers')
  .max(MAX_TRIP_EVENT_TEXT_LENGTH, `Keep your update to ${MAX_TRIP_EVENT_TEXT_LENGTH} characters`);

/** A `trips/{id}` document. Each editable field has its own revision. */
export const tripSchema = object({
  id: uuidField,
  userId: uidField,
  shareToken: string().required(),
  active: boolean().required(),
  startedAt: dateTimeField,
  endedAt: dateTimeField.nullable(),
  /** The server time at which the owner last started or edited the trip. */
  updatedAt: dateTimeField,

  title: tripTitleField,
  titleRevision: revisionField,

  noSignalUntilDate: dateField.nullable(),
  noSignalRevision: revisionField,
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

/** A change to a trip. A field that is undefined is left as it is. */
export const tripEditSchema = object({
  tripId: uuidField,
  title: tripTitleField.optional().min(1, 'Give your trip a name'),
  noSignalUntilDate: dateField.nullable().optional(),
  revision: revisionField,
});

export const tripStopSchema = object({ tripId: uuidField, endedAt: dateTimeField });

export type Trip = InferType<typeof tripSchema>;
export type TripEvent = InferType<typeof tripEventSchema>;
export type TripEdit = InferType<typeof tripEditSchema>;
export type TripStop = InferType<typeof tripStopSchema>;
