import { projectCoordinates, type MapPoint } from '../map/projection';
import { parseIslets, type Islet } from './isOnIslet';
import type { RoadEdge, RoadNetwork, RoutePoint } from './RoadNetwork';
import { TRAVEL_MODES, type RouteSegment } from './routeSegments';

export interface RoadNode extends RoutePoint {
  index: number;
  island: string;
}

export interface GraphSegment extends RouteSegment {
  origin: RoadNode;
  destination: RoadNode;
}

export interface RoadGraph extends Pick<RoadNetwork, 'roadEnds'> {
  islands: { name: string; polygon: MapPoint[] }[];
  islets: Islet[];
  nodes: RoadNode[];
  nodesByName: ReadonlyMap<string, RoadNode>;
  /** The segments that leave each node, by node index. */
  outgoingSegments: GraphSegment[][];
}

export function getRoadNode({ nodesByName }: Pick<RoadGraph, 'nodesByName'>, name: string): RoadNode {
  const node = nodesByName.get(name);
  if (!node) throw new RangeError(`name must be a node of the road network, received "${name}"`);
  return node;
}

function createSegment(edge: RoadEdge, graph: RoadGraph): GraphSegment {
  const mode = TRAVEL_MODES.find((travelMode) => travelMode === edge.mode);
  if (!mode) throw new RangeError(`mode must be one of ${TRAVEL_MODES.join(', ')}, received "${edge.mode}"`);
  const { checkInMinutes = 0, via = [] } = edge;
  return {
    origin: getRoadNode(graph, edge.from),
    destination: getRoadNode(graph, edge.to),
    mode,
    serviceName: edge.name ?? null,
    distanceKm: edge.km,
    durationMinutes: edge.minutes + checkInMinutes,
    checkInMinutes,
    via,
  };
}

export function createRoadGraph(network: RoadNetwork): RoadGraph {
  const nodes = network.nodes.map((node, index) => ({ ...node, index }));
  const graph: RoadGraph = {
    islands: network.islands.map(({ name, boundary }) => ({
      name,
      polygon: boundary.map(projectCoordinates),
    })),
    islets: parseIslets(),
    roadEnds: network.roadEnds,
    nodes,
    nodesByName: new Map(nodes.map((node) => [node.name, node])),
    outgoingSegments: nodes.map(() => []),
  };
  for (const edge of network.edges) {
    const segment = createSegment(edge, graph);
    const { origin, destination, via } = segment;
    const reversedSegment = { ...segment, origin: destination, destination: origin, via: via.toReversed() };
    graph.outgoingSegments[origin.index]?.push(segment);
    graph.outgoingSegments[destination.index]?.push(reversedSegment);
  }
  return graph;
}
