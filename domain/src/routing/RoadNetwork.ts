import type { Coordinates, NamedCoordinates } from '..';

export interface RoadNetwork {
  nodes: NamedCoordinates[];
  edges: { from: string; to: string; mode: string; via?: Coordinates[] }[];
}
