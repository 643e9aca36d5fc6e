import type { MapPoint } from '@fantail/domain';
import { planarRingArea, presimplify, simplify } from 'topojson-simplify';

export type Polyline = MapPoint[];

function getPositions(line: Polyline): [number, number][] {
  return line.map(({ x, y }) => [x, y]);
}

/** Returns the area in square map units. */
export function getRingArea(ring: Polyline): number {
  return planarRingArea(getPositions(ring));
}

/** Removes the vertices whose Visvalingam triangle is smaller than `minArea` square map units. */
export function simplifyLine(line: Polyline, minArea: number): Polyline {
  const topology = presimplify({ type: 'Topology', objects: {}, arcs: [getPositions(line)] });
  return simplify(topology, minArea)
    .arcs.flat()
    .map(([x = 0, y = 0]) => ({ x, y }));
}

/** Returns a compact SVG path with relative integer coordinates. */
export function encodeLine(line: Polyline): string {
  const points = line.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
  const [start, ...offsets] = points.map(({ x, y }, index) => {
    const previous = points[index - 1] ?? { x: 0, y: 0 };
    return `${x - previous.x} ${y - previous.y}`;
  });
  return `M${start}l${offsets.join(' ')}`.replaceAll(' -', '-');
}

export function encodeRing(ring: Polyline): string {
  return `${encodeLine(ring)}z`;
}
