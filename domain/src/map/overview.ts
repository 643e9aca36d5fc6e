import overview from './overviewPaths.json';

export interface RegionPath {
  /** An element of `REGIONS`. */
  region: string;
  path: string;
}

/** The coast as an SVG path in map units, simplified for a view of the whole country. */
export const OVERVIEW_COAST_PATH: string = overview.coast;

/** The 16 regions as SVG paths in map units, simplified for a view of the whole country. */
export const REGION_PATHS: RegionPath[] = overview.regions;
