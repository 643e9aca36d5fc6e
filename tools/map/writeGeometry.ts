import { getPointBounds, type MapBounds } from '@fantail/domain';
import { writeFile } from 'node:fs/promises';
import { encodeLine, encodeRing, getRingArea, simplifyLine, smoothRing, type Polyline } from './polylines';
import { readLand } from './readLand';
import { findRegionBorders, readRegions } from './readRegions';

const OUTLINE_PATH = 'content/outline.json';
const OVERVIEW_PATH = 'domain/src/map/overviewPaths.json';

/** Both areas are in square map units, of which about 145 make 1 km². */
interface DetailLevel {
  minRingArea: number;
  minVertexArea: number;
}

const OVERVIEW_DETAIL: DetailLevel = { minRingArea: 8000, minVertexArea: 1200 };
const LOW_DETAIL: DetailLevel = { minRingArea: 1200, minVertexArea: 130 };
const HIGH_ISLAND_DETAIL: DetailLevel = { minRingArea: 25, minVertexArea: 5 };
const HIGH_LAKE_DETAIL: DetailLevel = { minRingArea: 220, minVertexArea: 4 };

/** The source snaps lake shores to a grid of about 1 km, which smoothing over this length hides. */
const LAKE_SMOOTHING_LENGTH = 36;
const GRID_CELL_SIZE = 2000;

function simplifyRings(rings: Polyline[], { minRingArea, minVertexArea }: DetailLevel): Polyline[] {
  return rings
    .filter((ring) => getRingArea(ring) >= minRingArea)
    .map((ring) => simplifyLine(ring, minVertexArea))
    .filter((ring) => ring.length > 3);
}

function createPath(rings: Polyline[], detailLevel: DetailLevel): string {
  return simplifyRings(rings, detailLevel).map(encodeRing).join('');
}

/** Joins the rings that start in the same grid cell, so that the app can skip the groups outside its viewport. */
function createShapes(rings: Polyline[], detailLevel: DetailLevel): (MapBounds & { path: string })[] {
  const ringsByCell = new Map<string, Polyline[]>();
  for (const ring of simplifyRings(rings, detailLevel)) {
    const { x, y } = getPointBounds(ring);
    const cellKey = `${Math.floor(x / GRID_CELL_SIZE)},${Math.floor(y / GRID_CELL_SIZE)}`;
    ringsByCell.set(cellKey, [...(ringsByCell.get(cellKey) ?? []), ring]);
  }
  return [...ringsByCell.values()].map((cellRings) => ({
    ...getPointBounds(cellRings.flat().map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }))),
    path: cellRings.map(encodeRing).join(''),
  }));
}

function writeJson(path: string, value: unknown): Promise<void> {
  return writeFile(path, `${JSON.stringify(value, null, 2)}\n`);
}

export async function writeGeometry(geoJsonPath: string): Promise<void> {
  const { islands, lakes: sourceLakes } = await readLand(geoJsonPath);
  const lakes = sourceLakes.map((ring) => smoothRing(ring, LAKE_SMOOTHING_LENGTH));
  const regions = await readRegions(islands);
  await writeJson(OVERVIEW_PATH, {
    coast: createPath(islands, OVERVIEW_DETAIL),
    regions: regions.map(({ region, rings }) => ({ region, path: createPath(rings, OVERVIEW_DETAIL) })),
  });
  await writeJson(OUTLINE_PATH, {
    attribution:
      'Coast and lakes: © OpenStreetMap contributors, ODbL 1.0. Region borders: MapSVG and @svg-maps/new-zealand, CC BY 4.0.',
    regionBorders: findRegionBorders(regions).map(encodeLine).join(''),
    lowDetail: { islands: createPath(islands, LOW_DETAIL), lakes: createPath(lakes, LOW_DETAIL) },
    highDetail: {
      islands: createShapes(islands, HIGH_ISLAND_DETAIL),
      lakes: createShapes(lakes, HIGH_LAKE_DETAIL),
    },
  });
}
