import {
  CATALOG_MANIFEST_PATH,
  createShallowSchema,
  type TripEvent,
  type VisitedPlace,
  visitedPlaceSchema,
} from '@fantail/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { readVisitedPlace } from './readVisitedPlace';
import { getSummaryReference } from './tripReferences';

const summaryPlaceSchema = createShallowSchema(visitedPlaceSchema);

/** Returns the trip's published places in the order of their first visit, including every place of `events`. */
export async function readPublishedPlaces(
  firestore: Firestore,
  tripId: string,
  events: TripEvent[],
): Promise<VisitedPlace[]> {
  const [summary, manifest] = await firestore.getAll(
    getSummaryReference(firestore, tripId),
    firestore.doc(CATALOG_MANIFEST_PATH),
  );
  const publishedIds = new Set(Object.keys(manifest?.get('places') ?? {}));
  const summaryPlaces = Object.values(summary?.get('visitedPlaces') ?? {}).map((place) =>
    summaryPlaceSchema.validateSync(place),
  );

  // The trigger that maintains the summary runs some seconds after an event is written.
  const missingVisitTimes = new Map<string, string>();
  for (const { placeId, occurredAt } of events) {
    if (placeId !== null && publishedIds.has(placeId)) missingVisitTimes.set(placeId, occurredAt);
  }
  summaryPlaces.forEach(({ id }) => missingVisitTimes.delete(id));
  const missingPlaces = await Promise.all(
    [...missingVisitTimes].map(([placeId, visitedAt]) =>
      readVisitedPlace(firestore, placeId, { firstVisitedAt: visitedAt, lastVisitedAt: visitedAt }),
    ),
  );

  return [...summaryPlaces, ...missingPlaces.filter((place) => place !== null)]
    .filter(({ id }) => publishedIds.has(id))
    .sort((first, second) => Date.parse(first.firstVisitedAt) - Date.parse(second.firstVisitedAt));
}
