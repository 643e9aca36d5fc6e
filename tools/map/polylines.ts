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

function resampleRing(ring: Polyline, spacing: number): Polyline {
  return ring.slice(1).flatMap((end, index) => {
    const start = ring[index] ?? end;
    const sampleCount = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / spacing);
    return Array.from({ length: sampleCount }, (_, sampleIndex) => ({
      x: start.x + ((end.x - start.x) * sampleIndex) / sampleCount,
      y: start.y + ((end.y - start.y) * sampleIndex) / sampleCount,
    }));
  });
}

/** Applies a moving average over `windowLength` map units of the ring's perimeter. */
export function smoothRing(ring: Polyline, windowLength: number): Polyline {
  const samples = resampleRing(ring, 1);
  const cyclicSamples = [...samples, ...samples];
  return Array.from({ length: samples.length + 1 }, (_, index) => {
    const points = cyclicSamples.slice(index, index + Math.min(windowLength, samples.length));
    return {
      x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
      y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
    };
  });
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
