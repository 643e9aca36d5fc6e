import { calculateDistanceKm, type Coordinates } from '../common';
import { isInsidePolygon } from '../map/polygons';
import { projectCoordinates, type MapPoint } from '../map/projection';
import type { RoadGraph, RoadNode } from './createRoadGraph';
import { isOnIslet } from './isOnIslet';
import type { RoutePoint } from './RoadNetwork';

/** A location within this distance of a node is treated as that node. */
const SNAP_DISTANCE_KM = 2;
const MAX_ACCESS_DISTANCE_KM = 50;

/** The connection of a location to the graph. `point` is where its route ends: `node` or the location itself. */
export interface RoadAccess {
  node: RoadNode;
  point: RoutePoint;
}

export function findIslandName({ islands }: RoadGraph, point: MapPoint): string | undefined {
  return islands.find(({ polygon }) => isInsidePolygon(point, polygon))?.name;
}

function findNearestNode(nodes: RoadNode[], islandName: string, { lat, lng }: Coordinates): RoadNode | null {
  // A planar distance ranks nearby nodes correctly and needs no trigonometry per node.
  const lngScale = Math.cos((lat * Math.PI) / 180);
  let nearestNode: RoadNode | null = null;
  let minSquaredDistance = Infinity;
  for (const node of nodes) {
    if (node.island !== islandName) continue;
    const squaredDistance = (node.lat - lat) ** 2 + ((node.lng - lng) * lngScale) ** 2;
    if (squaredDistance >= minSquaredDistance) continue;
    nearestNode = node;
    minSquaredDistance = squaredDistance;
  }
  return nearestNode;
}

/** Connects `location` to the nearest node on its own island. Returns null when that island has none in range. */
export function findRoadAccess(
  graph: RoadGraph,
  location: Coordinates & { name?: string },
): RoadAccess | null {
  const mapPoint = projectCoordinates(location);
  const islandName = findIslandName(graph, mapPoint);
  if (!islandName || isOnIslet(graph.islets, mapPoint)) return null;
  const node = findNearestNode(graph.nodes, islandName, location);
  if (!node) return null;
  const distanceKm = calculateDistanceKm(location, node);
  if (distanceKm > MAX_ACCESS_DISTANCE_KM) return null;

  const hasRoad = graph.outgoingSegments[node.index]?.some(({ mode }) => mode === 'road');
  if (distanceKm <= SNAP_DISTANCE_KM || !hasRoad) return { node, point: node };
  const { name = node.name, lat, lng } = location;
  return { node, point: { name, lat, lng, hasLodging: false } };
}
