export { getAirportCities, getTownLocation } from './airportCities';
export { type Computation } from './Computation';
export { createPlanStops, getRouteDestination } from './createPlanStops';
export { createRoadGraph } from './createRoadGraph';
export { estimateRoute } from './estimateRoute';
export { findIslandName, findRoadAccess } from './findRoadAccess';
export { getHighwayLines } from './getHighwayLines';
export { optimizeStopOrder } from './optimizeStopOrder';
export { getDrivingDestinations, getParkingPoint, getPlannedItemIds } from './planQueries';
export { planRoute, planRouteInSteps, UnreachableEndpointError } from './planRoute';
export { type PlanDay, type PlanStop, type PlanWaypoint, type RoutePlan } from './RoutePlan';
export {
  DEFAULT_ROUTE_PLAN_SETTINGS,
  MAX_DRIVING_HOURS_PER_DAY,
  MIN_DRIVING_HOURS_PER_DAY,
  resolveRoutePlanOptions,
  routePlanSettingsSchema,
  type RoutePlanOptions,
  type RoutePlanSettings,
} from './routePlanSettings';
export { getRouteLine, type RouteSegment, type RouteTotals } from './routeSegments';
