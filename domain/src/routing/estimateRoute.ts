import { calculateDistanceKm, type Coordinates } from '../common';
import type { RoadGraph } from './createRoadGraph';
import { findRoadAccess, type RoadAccess } from './findRoadAccess';
import { findShortestPaths, tracePath, type ShortestPathTree } from './findShortestPaths';
import type { RoutePoint } from './RoadNetwork';
import { calculateRouteTotals, type RouteSegment, type RouteTotals } from './routeSegments';

const LOCAL_ROAD_DETOUR_RATIO = 1.3;
const LOCAL_ROAD_SPEED_KMH = 50;

export interface RouteEstimate extends RouteTotals {
  segments: RouteSegment[];
}

/** Estimates a road that is not in the graph from the straight line. Returns no segment for equal points. */
export function createLocalSegments(origin: RoutePoint, destination: RoutePoint): RouteSegment[] {
  const distanceKm = calculateDistanceKm(origin, destination) * LOCAL_ROAD_DETOUR_RATIO;
  if (distanceKm === 0) return [];
  const durationMinutes = Math.ceil((distanceKm / LOCAL_ROAD_SPEED_KMH) * 60);
  return [
    {
      origin,
      destination,
      mode: 'road',
      serviceName: null,
      distanceKm,
      durationMinutes,
      checkInMinutes: 0,
      via: [],
    },
  ];
}

/** `tree` must be rooted at `origin.node`, and must reach `destination.node`. */
export function getRouteSegments(
  tree: ShortestPathTree,
  origin: RoadAccess,
  destination: RoadAccess,
): RouteSegment[] {
  if (origin.node === destination.node) return createLocalSegments(origin.point, destination.point);
  return [
    ...createLocalSegments(origin.point, origin.node),
    ...tracePath(tree, destination.node),
    ...createLocalSegments(destination.node, destination.point),
  ];
}

export function isReachable(tree: ShortestPathTree, access: RoadAccess | null): access is RoadAccess {
  return access !== null && tree.durationsMinutes[access.node.index] !== Infinity;
}

/** Returns the quickest route by car, or null when no road, ferry or boat connects the two locations. */
export function estimateRoute(
  graph: RoadGraph,
  origin: Coordinates,
  destination: Coordinates,
): RouteEstimate | null {
  const originAccess = findRoadAccess(graph, origin);
  if (!originAccess) return null;
  const tree = findShortestPaths(graph, originAccess.node);
  const destinationAccess = findRoadAccess(graph, destination);
  if (!isReachable(tree, destinationAccess)) return null;
  const segments = getRouteSegments(tree, originAccess, destinationAccess);
  return { ...calculateRouteTotals(segments), segments };
}
