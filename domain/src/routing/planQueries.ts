import type { NamedCoordinates } from '../catalog';
import type { ListItem } from '../list';
import type { RoadGraph } from './createRoadGraph';
import { findRoadAccess } from './findRoadAccess';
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
export function getDrivingDestinations(day: PlanDay): NamedCoordinates[] {
  return day.waypoints.flatMap(({ segments, stop }): NamedCoordinates[] => {
    const lastDrive = segments.findLast(({ mode }) => mode !== 'passengerBoat');
    if (!lastDrive) return [];
    return [stop && lastDrive === segments.at(-1) ? stop : lastDrive.destination];
  });
}

/** Returns where to drive for `stop`: the stop itself, or the departure wharf when only a boat reaches it. */
export function getParkingPoint(graph: RoadGraph, stop: PlanStop): NamedCoordinates {
  const access = findRoadAccess(graph, stop);
  if (!access) return stop;
  const segments = graph.outgoingSegments[access.node.index] ?? [];
  if (segments.some(({ mode }) => mode !== 'passengerBoat')) return stop;
  return segments[0]?.destination ?? stop;
}
