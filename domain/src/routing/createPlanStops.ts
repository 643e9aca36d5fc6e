import { getAccessPoint, type Catalog, type NamedCoordinates, type Place } from '../catalog';
import type { ListItem } from '../list';
import { getRoadNode, type RoadGraph } from './createRoadGraph';
import type { RoadEnd } from './RoadNetwork';
import { FULL_DAY_VISIT_MINUTES, type PlanStop } from './RoutePlan';

const MINUTES_PER_DAY = 24 * 60;
/** The time allowed for an activity without a duration, such as one that a traveller posted. */
const DEFAULT_ACTIVITY_MINUTES = 90;
const MIN_VISIT_MINUTES = 15;

function findRoadEnd({ roadEnds }: RoadGraph, place: Place): RoadEnd | undefined {
  return roadEnds.find(
    ({ placeSlug, accessPointName }) =>
      placeSlug === place.slug && accessPointName === place.accessPoint?.name,
  );
}

/** Returns where a route to `place` ends: its road end or landing when the graph has one, else its access point. */
export function getRouteDestination(graph: RoadGraph, place: Place): NamedCoordinates {
  const roadEnd = findRoadEnd(graph, place);
  const { name, lat, lng } = roadEnd ? getRoadNode(graph, roadEnd.nodeName) : getAccessPoint(place);
  return { name, lat, lng };
}

/** Converts a duration to daytime minutes, so that a three-day walk takes three full days of the plan. */
function getDaytimeMinutes(durationMinutes: number): number {
  const dayCount = Math.max(1, Math.round(durationMinutes / MINUTES_PER_DAY));
  return Math.min(durationMinutes, dayCount * FULL_DAY_VISIT_MINUTES);
}

/** Activities happen during the visit to their place, so the longer of the two times applies. */
function calculateVisitMinutes(place: Place, items: PlanStop['items']): number {
  const activityMinutes = items
    .filter((item) => item.activityId !== null)
    .map((item) => place.activities.find(({ id }) => id === item.activityId)?.durationMinutes)
    .reduce<number>((total, minutes = DEFAULT_ACTIVITY_MINUTES) => total + getDaytimeMinutes(minutes), 0);
  const hasPlaceItem = items.some((item) => item.activityId === null);
  return Math.max(activityMinutes, hasPlaceItem ? getDaytimeMinutes(place.visitDurationMinutes) : 0);
}

/** Returns one stop for each published place in `items`, in list order. */
export function createPlanStops(graph: RoadGraph, items: ListItem[], catalog: Catalog): PlanStop[] {
  const placeIds = [...new Set(items.map((item) => item.placeId))];
  const places = placeIds.flatMap((placeId) => catalog.placesById.get(placeId) ?? []);
  return places.map((place) => {
    const placeItems = items
      .filter((item) => item.placeId === place.id)
      .map(({ activityId, title, note }) => ({ activityId, title, note }));
    const { name: accessName, lat, lng } = getRouteDestination(graph, place);
    const travelMinutes = findRoadEnd(graph, place)?.includedTravelMinutes ?? 0;
    const visitMinutes = Math.max(
      MIN_VISIT_MINUTES,
      calculateVisitMinutes(place, placeItems) - travelMinutes,
    );
    return { placeId: place.id, name: place.name, accessName, lat, lng, visitMinutes, items: placeItems };
  });
}
