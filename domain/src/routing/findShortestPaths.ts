import TinyQueue from 'tinyqueue';
import type { GraphSegment, RoadGraph, RoadNode } from './createRoadGraph';

/** The quickest paths from one node. Both arrays are indexed by the destination's node index. */
export interface ShortestPathTree {
  durationsMinutes: number[];
  incomingSegments: (GraphSegment | null)[];
}

/** Runs Dijkstra's algorithm on travel time. */
export function findShortestPaths(graph: RoadGraph, origin: RoadNode): ShortestPathTree {
  const durationsMinutes = new Array<number>(graph.nodes.length).fill(Infinity);
  const incomingSegments = new Array<GraphSegment | null>(graph.nodes.length).fill(null);
  const queue = new TinyQueue(
    [{ nodeIndex: origin.index, minutes: 0 }],
    (first, second) => first.minutes - second.minutes,
  );
  durationsMinutes[origin.index] = 0;

  for (let entry = queue.pop(); entry; entry = queue.pop()) {
    if (entry.minutes !== durationsMinutes[entry.nodeIndex]) continue;
    for (const segment of graph.outgoingSegments[entry.nodeIndex] ?? []) {
      const nodeIndex = segment.destination.index;
      const minutes = entry.minutes + segment.durationMinutes;
      if (minutes >= (durationsMinutes[nodeIndex] ?? Infinity)) continue;
      durationsMinutes[nodeIndex] = minutes;
      incomingSegments[nodeIndex] = segment;
      queue.push({ nodeIndex, minutes });
    }
  }
  return { durationsMinutes, incomingSegments };
}

export function tracePath({ incomingSegments }: ShortestPathTree, destination: RoadNode): GraphSegment[] {
  const segments: GraphSegment[] = [];
  let segment = incomingSegments[destination.index];
  while (segment) {
    segments.push(segment);
    segment = incomingSegments[segment.origin.index];
  }
  return segments.reverse();
}
