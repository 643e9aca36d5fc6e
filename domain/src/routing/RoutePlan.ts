import type { NamedCoordinates } from '../catalog';
import type { ListItem } from '../list';
import type { RoutePoint } from './RoadNetwork';
import type { RouteSegment, RouteTotals } from './routeSegments';

/** A visit of at least this length can be split across days. */
export const FULL_DAY_VISIT_MINUTES = 600;

/** One place with its To Do items. The coordinates are those of `accessName`, where the route ends. */
export interface PlanStop extends NamedCoordinates {
  placeId: string;
  accessName: string;
  visitMinutes: number;
  items: Pick<ListItem, 'activityId' | 'title' | 'note'>[];
}

export interface PlanWaypoint {
  /** Each day begins with a "start", or with a "stay" that continues the previous day's stop. */
  kind: 'start' | 'stay' | 'stop' | 'overnight' | 'finish';
  point: RoutePoint;
  /** Set for a "stop" and a "stay". */
  stop: PlanStop | null;
  /** The drives and crossings from the previous waypoint. */
  segments: RouteSegment[];
  arrivalTime: Date;
  stayMinutes: number;
  sunsetTime: Date | null;
  isAfterSunset: boolean;
}

export interface PlanDay extends RouteTotals {
  date: string;
  waypoints: PlanWaypoint[];
}

export interface RoutePlan extends RouteTotals {
  /** The reachable stops in visiting order. */
  stops: PlanStop[];
  unreachableStops: PlanStop[];
  days: PlanDay[];
  segments: RouteSegment[];
}
