import type { NamedCoordinates } from '../catalog';
import type { ListItem } from '../list';
import type { RoutePoint } from './RoadNetwork';
import type { PlanDay, PlanStop, RoutePlan } from './RoutePlan';

/** Returns the ids of `todoItems` in the plan's order. Items that are not in the plan follow in their own order. */
export function getPlannedItemIds(plan: RoutePlan, todoItems: ListItem[]): string[] {
  const stopIndexes = new Map(plan.stops.map((stop, index) => [stop.placeId, index]));
  const getStopIndex = (item: ListItem): number => stopIndexes.get(item.placeId) ?? plan.stops.length;
  return [...todoItems]
    .sort((first, second) => getStopIndex(first) - getStopIndex(second))
    .map((item) => item.id);
}

/** Returns the points that a vehicle stops at during `day`. For a trip by boat, that is the departure wharf. */
export function getDrivingDestinations(day: Pick<PlanDay, 'waypoints'>): RoutePoint[] {
  return day.waypoints.flatMap(
    ({ segments }) => segments.findLast(({ mode }) => mode !== 'passengerBoat')?.destination ?? [],
  );
}

/** Returns where the vehicle is parked during `stop`. */
export function getParkingPoint({ days }: RoutePlan, stop: PlanStop): NamedCoordinates {
  const waypoints = days.flatMap((day) => day.waypoints);
  const stopIndex = waypoints.findIndex((waypoint) => waypoint.stop?.placeId === stop.placeId);
  const destinations = getDrivingDestinations({ waypoints: waypoints.slice(0, stopIndex + 1) });
  return destinations.at(-1) ?? waypoints[0]?.point ?? stop;
}
