import type { VisitedPlace } from '@fantail/domain';
import type { TripSummary } from './tripSummary';

/** Returns the published places of `summary` in the order of their first visit. */
export function getVisitedPlaces({ visits, places }: TripSummary): VisitedPlace[] {
  const fieldsById = new Map(places.map(({ id, fields }) => [id, fields]));
  const sortedVisits = [...visits].sort((first, second) => (first.occurredAt < second.occurredAt ? -1 : 1));
  const visitedPlacesById = new Map<string, VisitedPlace>();
  for (const { placeId, occurredAt } of sortedVisits) {
    const fields = fieldsById.get(placeId);
    const firstVisitedAt = visitedPlacesById.get(placeId)?.firstVisitedAt ?? occurredAt;
    if (fields) visitedPlacesById.set(placeId, { firstVisitedAt, lastVisitedAt: occurredAt, ...fields });
  }
  return [...visitedPlacesById.values()];
}
