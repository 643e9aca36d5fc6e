export {
  createCatalog,
  getAccessPoint,
  isAccessPointNamedAfterPlace,
  joinPlaceArticles,
  selectLatestVersions,
  type Catalog,
  type CatalogContent,
  type NamedCoordinates,
} from './catalog';
export {
  applyCatalogOverlay,
  catalogOverlaySchema,
  compareWithManifest,
  createCatalogOverlay,
  rebaseCatalogOverlay,
  type CatalogDifference,
} from './catalogOverlay';
export {
  ACTIVITY_TYPES,
  articleDocumentSchema,
  CATALOG_MANIFEST_PATH,
  catalogManifestSchema,
  categorySchema,
  DIFFICULTIES,
  PLACE_STATUSES,
  placeDocumentSchema,
  placeSchema,
  type Activity,
  type ActivityType,
  type Article,
  type CatalogManifest,
  type Category,
  type Difficulty,
  type PhotoCredit,
  type Place,
  type PlaceDocument,
} from './catalogSchemas';
export {
  isShortWalk,
  selectActivities,
  selectPlacesForMonth,
  sortPlacesByDistance,
  summarizeRegions,
  type PlaceActivity,
} from './collections';
export { DEFAULT_ILLUSTRATION_ID } from './defaultIllustration';
export { PLACE_REGIONS, REGIONS } from './regions';
