import { containsPoint, OUTLINE_BOUNDS, projectCoordinates } from '@fantail/domain';
import type { FeatureCollection, MultiPolygon } from 'geojson';
import { readFile } from 'node:fs/promises';
import type { Polyline } from './polylines';

export interface Land {
  islands: Polyline[];
  lakes: Polyline[];
}

/** Reads New Zealand from the `map.geo.json` of a `@geo-maps/countries-land` package, in which lakes are holes. */
export async function readLand(geoJsonPath: string): Promise<Land> {
  const countries: FeatureCollection<MultiPolygon, { A3: string }> = JSON.parse(
    await readFile(geoJsonPath, 'utf8'),
  );
  const country = countries.features.find((feature) => feature.properties.A3 === 'NZL');
  if (!country) throw new Error(`${geoJsonPath} has no feature whose A3 property is "NZL"`);

  const polygons = country.geometry.coordinates
    .map((rings) => rings.map((ring) => ring.map(([lng = 0, lat = 0]) => projectCoordinates({ lat, lng }))))
    .filter((rings) => rings.flat().every((point) => containsPoint(OUTLINE_BOUNDS, point)));
  return {
    islands: polygons.flatMap((rings) => rings.slice(0, 1)),
    lakes: polygons.flatMap((rings) => rings.slice(1)),
  };
}
