import { coordinatesSchema, dateTimeField } from '@fantail/domain';
import { number, object, string, type InferType } from 'yup';
import type { StoredQuery } from '../queries/StoredQuery';
import { getDeviceKey } from '../storage/storageKeys';

export const MAX_CAR_NOTE_LENGTH = 200;

export const carNoteField = string()
  .defined()
  .trim()
  .max(MAX_CAR_NOTE_LENGTH, `Keep the note to ${MAX_CAR_NOTE_LENGTH} characters`);

const carSpotSchema = coordinatesSchema.shape({
  accuracyM: number().defined().nullable(),
  note: string().defined(),
  /** Relative to the document directory. */
  photoPath: string().defined().nullable(),
  savedAt: dateTimeField,
});

export type CarSpot = InferType<typeof carSpotSchema>;
export type CarSpotDetails = Pick<CarSpot, 'note' | 'photoPath'>;

export const CAR_SPOT_QUERY: StoredQuery<CarSpot> = { key: getDeviceKey('carSpot'), schema: carSpotSchema };
