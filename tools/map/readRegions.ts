import { getPointBounds, type MapBounds, type MapPoint } from '@fantail/domain';
import { readFile } from 'node:fs/promises';
import { getRingArea, type Polyline } from './polylines';

const SOURCE_PATH = require.resolve('@svg-maps/new-zealand/new-zealand.svg');

/** The source's path ids are ISO 3166-2:NZ codes. */
const REGIONS_BY_PATH_ID = {
  ntl: 'Northland',
  auk: 'Auckland',
  wko: 'Waikato',
  bop: 'Bay of Plenty',
  gis: 'Gisborne',
  hkb: "Hawke's Bay",
  tki: 'Taranaki',
  mwt: 'Manawatū-Whanganui',
  wgn: 'Wellington',
  tas: 'Tasman',
  nsn: 'Nelson',
  mbh: 'Marlborough',
  wtc: 'West Coast',
  can: 'Canterbury',
  ota: 'Otago',
  stl: 'Southland',
};

/** The source rounds each path separately, so the copies of a shared vertex differ by a few map units. */
const SHARED_VERTEX_TOLERANCE = 12;

export interface RegionShape {
  region: string;
  rings: Polyline[];
}

/** Parses a path that consists of closed subpaths in the form "m dx,dy dx,dy ... z". */
function parseRings(path: string): Polyline[] {
  let subpathStart = { x: 0, y: 0 };
  return [...path.matchAll(/m([^z]+)z/g)].map(([subpath]) => {
    let cursor = subpathStart;
    const ring = [...subpath.matchAll(/(\S+),(\S+)/g)].map(([, offsetX, offsetY]) => {
      cursor = { x: cursor.x + Number(offsetX), y: cursor.y + Number(offsetY) };
      return cursor;
    });
    subpathStart = ring[0] ?? subpathStart;
    return [...ring, subpathStart];
  });
}

function selectLargestRings(rings: Polyline[], count: number): Polyline[] {
  return [...rings].sort((first, second) => getRingArea(second) - getRingArea(first)).slice(0, count);
}

function transformPoint({ x, y }: MapPoint, source: MapBounds, target: MapBounds): MapPoint {
  return {
    x: target.x + ((x - source.x) * target.width) / source.width,
    y: target.y + ((y - source.y) * target.height) / source.height,
  };
}

/** The source is a Mercator drawing with no coordinates. It is aligned with the two largest of `islands`. */
export async function readRegions(islands: Polyline[]): Promise<RegionShape[]> {
  const svg = await readFile(SOURCE_PATH, 'utf8');
  const shapes = Object.entries(REGIONS_BY_PATH_ID).map(([pathId, region]) => {
    const path = new RegExp(`id="${pathId}"[^>]*?\\sd="([^"]+)"`).exec(svg)?.[1];
    if (!path) throw new Error(`${SOURCE_PATH} has no path with id "${pathId}"`);
    return { region, rings: parseRings(path) };
  });
  const sourceBounds = getPointBounds(shapes.flatMap(({ rings }) => selectLargestRings(rings, 1).flat()));
  const targetBounds = getPointBounds(selectLargestRings(islands, 2).flat());
  return shapes.map(({ region, rings }) => ({
    region,
    rings: rings.map((ring) => ring.map((point) => transformPoint(point, sourceBounds, targetBounds))),
  }));
}

function findSharedLines(ring: Polyline, otherPoints: MapPoint[]): Polyline[] {
  const lines: Polyline[] = [[]];
  for (const point of ring) {
    const isShared = otherPoints.some(
      ({ x, y }) => Math.hypot(x - point.x, y - point.y) < SHARED_VERTEX_TOLERANCE,
    );
    if (isShared) lines.at(-1)?.push(point);
    else lines.push([]);
  }
  return lines.filter((line) => line.length > 1);
}

/** Returns each inland border between two regions once. */
export function findRegionBorders(shapes: RegionShape[]): Polyline[] {
  return shapes.flatMap(({ rings }, index) => {
    const otherPoints = shapes.slice(index + 1).flatMap((shape) => shape.rings.flat());
    return rings.flatMap((ring) => findSharedLines(ring, otherPoints));
  });
}
