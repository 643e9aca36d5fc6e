import { createRoadGraph, findIslandName, getBoundaryDistance, isInsidePolygon } from '@fantail/domain';
import { writeFile } from 'node:fs/promises';
import roadNetwork from '../../content/roads.json';
import { encodeLine, getRingArea, type Polyline } from './polylines';
import { readGazetteerIslands, type NamedPoint } from './readGazetteerIslands';
import { readLand } from './readLand';

const ISLETS_PATH = 'domain/src/routing/islets.json';
const MAIN_ISLAND_NAMES = ['North Island', 'South Island', 'Stewart Island'];
const BRIDGED_ISLAND_NAMES = [
  'Bell Island',
  'Best Island',
  'Colyers Island',
  'Herald Island',
  'Moturoa / Rabbit Island',
  'Paewhenua Island',
];

/** In map units. An islet without an outline is omitted when its margin could overlap the shore. */
const MIN_COAST_DISTANCE = 3;
const MIN_LAKE_SHORE_DISTANCE = 4;

/**
 * Writes the islets that the route planner must not treat as mainland. Only an outline that contains a gazetteer
 * island is used, because the source also detaches some spits and lake shores.
 */
export async function writeIslets(geoJsonPath: string, gazetteerPath: string): Promise<void> {
  const { islands, lakes } = await readLand(geoJsonPath);
  const outlines = [...islands].sort((first, second) => getRingArea(second) - getRingArea(first));
  const mainOutlines = outlines.splice(0, MAIN_ISLAND_NAMES.length);
  const graph = createRoadGraph(roadNetwork);
  const points = (await readGazetteerIslands(gazetteerPath)).filter((point) =>
    MAIN_ISLAND_NAMES.includes(findIslandName(graph, point) ?? ''),
  );

  function isInOpenWater(point: NamedPoint): boolean {
    const lake = lakes.find((ring) => isInsidePolygon(point, ring));
    if (lake) return getBoundaryDistance(point, lake) >= MIN_LAKE_SHORE_DISTANCE;
    return mainOutlines.every(
      (ring) => !isInsidePolygon(point, ring) && getBoundaryDistance(point, ring) >= MIN_COAST_DISTANCE,
    );
  }

  function findPolygons(point: NamedPoint): Polyline[] {
    const outline = outlines.find((ring) => isInsidePolygon(point, ring));
    if (outline) return [outline];
    return isInOpenWater(point) ? [[point]] : [];
  }

  const subpaths = new Set(points.flatMap(findPolygons).map(encodeLine));
  const bridgedPoints = points.filter(({ name }) => BRIDGED_ISLAND_NAMES.includes(name));
  bridgedPoints.flatMap(findPolygons).forEach((polygon) => subpaths.delete(encodeLine(polygon)));
  await writeFile(ISLETS_PATH, `${JSON.stringify({ path: [...subpaths].join('') }, null, 2)}\n`);
}
