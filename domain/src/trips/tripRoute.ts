import type { VisitedPlace } from './sharedTripSchemas';

/** Returns the places in travel order. A place that the traveller returned to appears twice. */
export function getTripRoute(visitedPlaces: VisitedPlace[]): VisitedPlace[] {
  return visitedPlaces
    .flatMap((place) =>
      [place.firstVisitedAt, place.lastVisitedAt].map((visitedAt) => ({
        place,
        timeMs: Date.parse(visitedAt),
      })),
    )
    .sort((first, second) => first.timeMs - second.timeMs)
    .map(({ place }) => place)
    .filter((place, index, route) => place !== route[index - 1]);
}
