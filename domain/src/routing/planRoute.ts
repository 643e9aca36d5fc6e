import type { NamedCoordinates } from '../catalog';
import { runToCompletion, type Computation } from './Computation';
import { createItinerary } from './createItinerary';
import type { RoadGraph } from './createRoadGraph';
import { createLocalSegments, getRouteSegments, isReachable } from './estimateRoute';
import { findRoadAccess, type RoadAccess } from './findRoadAccess';
import { findShortestPaths, type ShortestPathTree } from './findShortestPaths';
import { searchStopOrder } from './optimizeStopOrder';
import type { PlanStop, RoutePlan } from './RoutePlan';
import type { RoutePlanOptions } from './routePlanSettings';
import { calculateRouteTotals, type RouteSegment } from './routeSegments';
import type { OnwardRoute } from './selectOvernightIndex';

const DRIVING_TIME_FACTORS = { car: 1, campervan: 1.2 };

export class UnreachableEndpointError extends Error {
  name = 'UnreachableEndpointError';
}

/** The start, the end or a stop, with the quickest paths from it. */
interface Terminal extends RoadAccess {
  stop: PlanStop | null;
  tree: ShortestPathTree;
  accessMinutes: number;
}

interface Leg {
  stop: PlanStop | null;
  segments: RouteSegment[];
}

function createTerminal(graph: RoadGraph, access: RoadAccess, stop: PlanStop | null): Terminal {
  const accessMinutes = calculateRouteTotals(createLocalSegments(access.node, access.point)).durationMinutes;
  return { ...access, stop, tree: findShortestPaths(graph, access.node), accessMinutes };
}

function createEndpoint(graph: RoadGraph, location: NamedCoordinates): Terminal {
  const access = findRoadAccess(graph, location);
  if (access) return createTerminal(graph, access, null);
  throw new UnreachableEndpointError(
    `start and end must be on the road network, received ${location.lat}, ${location.lng}`,
  );
}

/** A null terminal is the open end of a one-way route, which is free to reach from everywhere. */
function getTravelMinutes(origin: Terminal | null, destination: Terminal | null): number {
  if (!origin || !destination || origin === destination) return 0;
  const graphMinutes = origin.tree.durationsMinutes[destination.node.index] ?? Infinity;
  return origin.accessMinutes + graphMinutes + destination.accessMinutes;
}

/** Orders `terminals`, whose first and last entries stay fixed. */
function* orderTerminals(terminals: (Terminal | null)[]): Computation<Terminal[]> {
  const costMatrix: number[][] = [];
  for (const origin of terminals) {
    costMatrix.push(terminals.map((destination) => getTravelMinutes(origin, destination)));
    yield;
  }
  const order = yield* searchStopOrder(costMatrix, { startIndex: 0, endIndex: terminals.length - 1 });
  return order.flatMap((index) => terminals[index] ?? []);
}

function createLegs(terminals: Terminal[], vehicle: RoutePlanOptions['vehicle']): Leg[] {
  const adjustForVehicle = (segment: RouteSegment): RouteSegment =>
    segment.mode === 'road'
      ? { ...segment, durationMinutes: Math.round(segment.durationMinutes * DRIVING_TIME_FACTORS[vehicle]) }
      : segment;
  return terminals.flatMap((origin, index) => {
    const destination = terminals[index + 1];
    if (!destination) return [];
    const segments = getRouteSegments(origin.tree, origin, destination).map(adjustForVehicle);
    return { stop: destination.stop, segments };
  });
}

function getOnwardRoute(followingLegs: Leg[]): OnwardRoute {
  const onward: OnwardRoute = { segments: [], visitMinutes: 0 };
  for (const { segments, stop } of followingLegs) {
    for (const segment of segments) {
      if (segment.origin.hasLodging) return onward;
      onward.segments.push(segment);
      if (segment.destination.hasLodging) return onward;
    }
    onward.visitMinutes += stop?.visitMinutes ?? 0;
  }
  return onward;
}

/** The stepwise form of `planRoute`. */
export function* planRouteInSteps(
  graph: RoadGraph,
  stops: PlanStop[],
  options: RoutePlanOptions,
): Computation<RoutePlan> {
  const start = createEndpoint(graph, options.start);
  const endLocation = options.endKind === 'location' && options.end ? options.end : options.start;
  const end = options.endKind === 'lastStop' ? null : createEndpoint(graph, endLocation);

  // Sorting makes the plan independent of the list's order, which the user can replace with the plan's.
  const includedStops = stops
    .filter(({ placeId }) => !options.excludedPlaceIds.includes(placeId))
    .sort((first, second) => (first.placeId < second.placeId ? -1 : 1));
  const stopTerminals: Terminal[] = [];
  const unreachableStops: PlanStop[] = [];
  for (const stop of includedStops) {
    const access = findRoadAccess(graph, stop);
    if (isReachable(start.tree, access)) stopTerminals.push(createTerminal(graph, access, stop));
    else unreachableStops.push(stop);
    yield;
  }

  const legs = createLegs(yield* orderTerminals([start, ...stopTerminals, end]), options.vehicle);
  const segments = legs.flatMap((leg) => leg.segments);
  const itinerary = createItinerary(start.point, options);
  for (const [index, leg] of legs.entries()) {
    if (leg.stop) itinerary.addStop(leg.stop, leg.segments, getOnwardRoute(legs.slice(index + 1)));
    else itinerary.addFinish(leg.segments);
    yield;
  }

  return {
    ...calculateRouteTotals(segments),
    stops: legs.flatMap((leg) => leg.stop ?? []),
    unreachableStops,
    days: itinerary.getDays(),
    segments,
  };
}

/** Orders `stops` by travel time and splits the route into days. Equal input gives an equal plan. */
export function planRoute(graph: RoadGraph, stops: PlanStop[], options: RoutePlanOptions): RoutePlan {
  return runToCompletion(planRouteInSteps(graph, stops, options));
}
