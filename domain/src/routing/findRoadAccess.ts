import { calculateDistanceKm, type Coordinates } from '../common';
import type { RoadGraph, RoadNode } from './createRoadGraph';
import type { RoutePoint } from './RoadNetwork';

/** A location within this distance of a node is treated as that node. */
const SNAP_DISTANCE_KM = 2;
const MAX_ACCESS_DISTANCE_KM = 50;

/** The connection of a location to the graph. `point` is where its route ends: `node` or the location itself. */
export interface RoadAccess {
  node: RoadNode;
  point: RoutePoint;
}

/** Applies the even-odd rule to a ray that runs east from the point. */
function isInsidePolygon({ lat, lng }: Coordinates, polygon: Coordinates[]): boolean {
  const crossedEdges = polygon.filter((start, index) => {
    const end = polygon[(index + 1) % polygon.length] ?? start;
    const isStartNorth = start.lat > lat;
    const isEndNorth = end.lat > lat;
    if (isStartNorth === isEndNorth) return false;
    return lng < start.lng + ((lat - start.lat) / (end.lat - start.lat)) * (end.lng - start.lng);
  });
  return crossedEdges.length % 2 === 1;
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
  const island = graph.islands.find(({ boundary }) => isInsidePolygon(location, boundary));
  const node = island && findNearestNode(graph.nodes, island.name, location);
  if (!node) return null;
  const distanceKm = calculateDistanceKm(location, node);
  if (distanceKm > MAX_ACCESS_DISTANCE_KM) return null;

  const hasRoad = graph.outgoingSegments[node.index]?.some(({ mode }) => mode === 'road');
  if (distanceKm <= SNAP_DISTANCE_KM || !hasRoad) return { node, point: node };
  const { name = node.name, lat, lng } = location;
  return { node, point: { name, lat, lng, hasLodging: false } };
}
