import { object, string, type InferType } from 'yup';
import { emptySchema, uuidField } from '../common';
import { sharedTripSchema } from './sharedTripSchemas';
import { tripEditSchema, tripSchema, tripStopSchema, tripTitleField } from './tripSchemas';

export const START_TRIP = {
  name: 'startTrip',
  requestSchema: object({
    tripId: uuidField,
    title: tripTitleField,
    /** The stop of the previous trip, when it is still in the device's write queue. */
    pendingStop: tripStopSchema.nullable().default(null),
  }),
  responseSchema: tripSchema,
};

export const UPDATE_TRIP = { name: 'updateTrip', requestSchema: tripEditSchema, responseSchema: emptySchema };

export const STOP_TRIP = { name: 'stopTrip', requestSchema: tripStopSchema, responseSchema: emptySchema };

export const ROTATE_SHARE_TOKEN = {
  name: 'rotateShareToken',
  requestSchema: object({ tripId: uuidField, previousToken: string().required() }),
  responseSchema: tripSchema.pick(['shareToken']),
};

export const DELETE_TRIP = {
  name: 'deleteTrip',
  requestSchema: object({ tripId: uuidField }),
  responseSchema: emptySchema,
};

/** Needs no account. `trip` is null for a stopped, replaced, deleted or unknown token. */
export const GET_SHARED_TRIP = {
  name: 'getSharedTrip',
  requestSchema: object({ token: string().defined(), cursor: string().nullable().default(null) }),
  responseSchema: object({ trip: sharedTripSchema.nullable().default(null) }),
};

export type StartTripRequest = InferType<typeof START_TRIP.requestSchema>;
export type RotateShareTokenRequest = InferType<typeof ROTATE_SHARE_TOKEN.requestSchema>;
export type SharedTripRequest = InferType<typeof GET_SHARED_TRIP.requestSchema>;
