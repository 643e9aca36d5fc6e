import { formatCalendarDate } from '../common';
import { getDrivingDestinations, type PlanDay, type PlanStop, type RoutePlan } from '../routing';
import { serializeGpx, type GpxPoint } from './serializeGpx';

function createWaypoint({ name, accessName, lat, lng, items }: PlanStop): GpxPoint {
  const lines = [
    accessName !== name && `Access: ${accessName}`,
    ...items.flatMap((item) => [item.activityId !== null && item.title, item.note]),
  ];
  return { name, lat, lng, description: lines.filter(Boolean).join('\n') };
}

/** Boat trips are left out, because a navigation app cannot route a vehicle along them. */
function getRoutePoints(day: PlanDay): GpxPoint[] {
  const segments = day.waypoints.flatMap((waypoint) => waypoint.segments);
  const firstSegment = segments.find(({ mode }) => mode !== 'passengerBoat');
  return firstSegment ? [firstSegment.origin, ...getDrivingDestinations(day)] : [];
}

/** Returns one waypoint for each stop, at the end of its road, with its activities and notes. */
export function createListGpx(stops: PlanStop[]): string {
  return serializeGpx({ name: 'My Fantail list', waypoints: stops.map(createWaypoint) });
}

/** Returns a numbered waypoint for each stop, and a route for each day that has driving. */
export function createRoutePlanGpx({ stops, days }: RoutePlan): string {
  return serializeGpx({
    name: 'My Fantail route plan',
    waypoints: stops.map((stop, index) => ({ ...createWaypoint(stop), name: `${index + 1}. ${stop.name}` })),
    routes: days
      .map((day, index) => ({
        name: `Day ${index + 1}, ${formatCalendarDate(day.date)}`,
        points: getRoutePoints(day),
      }))
      .filter(({ points }) => points.length > 0),
  });
}
