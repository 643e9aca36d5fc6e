import type { Coordinates } from '../common';
import type { RoadNetwork } from './RoadNetwork';

/** Returns the roads as polylines, with consecutive edges joined. Ferries and boats are left out. */
export function getHighwayLines({ nodes, edges }: RoadNetwork): Coordinates[][] {
  const coordinatesByName = new Map(nodes.map(({ name, lat, lng }) => [name, { lat, lng }]));
  const lines: Coordinates[][] = [];
  for (const { from, to, mode, via = [] } of edges) {
    const origin = coordinatesByName.get(from);
    const destination = coordinatesByName.get(to);
    if (mode !== 'road' || !origin || !destination) continue;
    const previousLine = lines.at(-1);
    if (previousLine?.at(-1) === origin) previousLine.push(...via, destination);
    else lines.push([origin, ...via, destination]);
  }
  return lines;
}
