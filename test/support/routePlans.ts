import {
  createCatalog,
  createListItem,
  createPlaceTarget,
  createPlanStops,
  createRoadGraph,
  DEFAULT_ROUTE_PLAN_SETTINGS,
  getTownLocation,
  planRoute,
  type ListItem,
  type RoutePlan,
  type RoutePlanOptions,
} from '@fantail/domain';
import { BUNDLED_CONTENT } from '../../content';
import roadNetwork from '../../content/roads.json';
import { getPlace } from '../../dev/seed/getPlace';

export const roadGraph = createRoadGraph(roadNetwork);
export const bundledCatalog = createCatalog(BUNDLED_CONTENT);

export function getTown(name: string) {
  return getTownLocation(roadGraph, name);
}

export function createPlaceItem(slug: string, fields?: Partial<ListItem>): ListItem {
  return { ...createListItem(createPlaceTarget(getPlace(slug)), 'user-1', 0, new Date(0)), ...fields };
}

export function createStops(items: (string | ListItem)[]) {
  const listItems = items.map((item) => (typeof item === 'string' ? createPlaceItem(item) : item));
  return createPlanStops(roadGraph, listItems, bundledCatalog);
}

/** The default is a one-way summer trip from Auckland by car, with 5 hours of driving a day. */
export function createPlanOptions(fields?: Partial<RoutePlanOptions>): RoutePlanOptions {
  const start = getTown('Auckland');
  return { ...DEFAULT_ROUTE_PLAN_SETTINGS, start, endKind: 'lastStop', startDate: '2027-01-11', ...fields };
}

export function planItems(items: (string | ListItem)[], fields?: Partial<RoutePlanOptions>) {
  return planRoute(roadGraph, createStops(items), createPlanOptions(fields));
}

export function getWaypoints(plan: RoutePlan, ...kinds: string[]) {
  return plan.days.flatMap((day) => day.waypoints).filter((waypoint) => kinds.includes(waypoint.kind));
}
