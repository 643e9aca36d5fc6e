import type { VisitedPlace } from './sharedTripSchemas';

/** Returns the places in travel order. A place that the traveller returned to appears twice. */
export function getTripRoute(visitedPlaces: VisitedPlace[]): VisitedPlace[] {
  return visitedPlaces
    .flatMap((place) =>
      [place.firstVisitedAt, place.lastVisitedAt].map((visitedAt) => ({ place, visitedAt })),
    )
    .sort((first, second) => Date.parse(first.visitedAt) - Date.parse(second.visitedAt))
    .map(({ place }) => place)
    .filter((place, index, route) => place !== route[index - 1]);
}
