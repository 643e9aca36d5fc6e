import type { Coordinates } from '../common';
import type { RoadNetwork } from './RoadNetwork';

export function getHighwayLines({ nodes, edges }: RoadNetwork): Coordinates[][] {
  return edges.map((edge) => nodes.filter(({ name }) => name === edge.from || name === edge.to));
}
