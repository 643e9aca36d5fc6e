import { coordinatesSchema, dateTimeField } from '@fantail/domain';
import { number, object, string, type InferType } from 'yup';
import type { StoredQuery } from '../queries/StoredQuery';
import { getDeviceKey } from '../storage/storageKeys';

export const MAX_CAR_NOTE_LENGTH = 200;

export const carSpotDetailsSchema = object({
  note: string()
    .defined()
    .trim()
    .max(MAX_CAR_NOTE_LENGTH, `Keep the note to ${MAX_CAR_NOTE_LENGTH} characters`),
  /** Relative to the document directory. */
  photoPath: string().defined().nullable(),
});

const carSpotSchema = coordinatesSchema
  .concat(carSpotDetailsSchema)
  .shape({ accuracyM: number().defined().nullable(), savedAt: dateTimeField });

export type CarSpot = InferType<typeof carSpotSchema>;
export type CarSpotDetails = InferType<typeof carSpotDetailsSchema>;

export const EMPTY_CAR_SPOT_DETAILS: CarSpotDetails = { note: '', photoPath: null };

export const CAR_SPOT_QUERY: StoredQuery<CarSpot> = { key: getDeviceKey('carSpot'), schema: carSpotSchema };
