import { createShallowSchema, dateTimeField, uuidField, visitedPlaceSchema } from '@fantail/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { array, number, object, string, type InferType } from 'yup';

const summaryPlaceSchema = object({
  id: uuidField,
  /** The place's entry in the catalog manifest. Null, like `fields`, while the place is not published. */
  updatedAt: dateTimeField.nullable(),
  fields: visitedPlaceSchema.omit(['firstVisitedAt', 'lastVisitedAt']).nullable().default(null),
});

/** A cache of what the follower page needs from all of a trip's events, so that it does not read them all. */
const tripSummarySchema = object({
  /** The summary includes every event whose `receivedAt` is not later than this. */
  cursorTimeMs: number().required(),
  lastSentTimeMs: number().required(),
  visits: array(object({ eventId: uuidField, placeId: uuidField, occurredAt: dateTimeField })).required(),
  /** Identifies the catalog manifest that `places` agrees with. */
  manifestVersion: string().defined().nullable(),
  places: array(summaryPlaceSchema).required(),
});

const storedSummarySchema = createShallowSchema(tripSummarySchema);

export type SummaryPlace = InferType<typeof summaryPlaceSchema>;
export type TripSummary = InferType<typeof tripSummarySchema>;

export const EMPTY_TRIP_SUMMARY: TripSummary = {
  cursorTimeMs: 0,
  lastSentTimeMs: 0,
  visits: [],
  manifestVersion: null,
  places: [],
};

/** The document holds one JSON string, because decoding thousands of Firestore fields is much slower. */
export function serializeTripSummary(summary: TripSummary): { json: string } {
  return { json: JSON.stringify(summary) };
}

export function parseTripSummary(snapshot: DocumentSnapshot): TripSummary {
  const json: unknown = snapshot.get('json');
  return typeof json === 'string' ? storedSummarySchema.validateSync(JSON.parse(json)) : EMPTY_TRIP_SUMMARY;
}
