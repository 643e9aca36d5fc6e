export {
  containsPoint,
  formatViewBox,
  getMapBounds,
  getPointBounds,
  hasIntersection,
  MAINLAND_BOUNDS,
  OUTLINE_BOUNDS,
} from './bounds';
export {
  fitCamera,
  getResolution,
  getVisibleBounds,
  MAP_TILE_SIZE,
  projectCamera,
  unprojectCamera,
  type MapCamera,
  type MapInsets,
  type MapSize,
  type ProjectedCamera,
} from './camera';
export { CATEGORY_COLORS, CATEGORY_ICON_NAMES } from './categoryStyles';
export { formatCoordinates } from './formatCoordinates';
export { layoutLabels, translateFrame, type LabelLayout, type LabelSide } from './layoutLabels';
export { convertCameraToRegion, convertRegionToCamera } from './nativeRegion';
export { OVERVIEW_COAST_PATH, REGION_PATHS } from './overview';
export {
  CLUSTER_IMAGE_COUNTS,
  getClusterImageName,
  getDiscImageName,
  getGlyphImageName,
  getPinImageName,
} from './pinImageNames';
export { getBoundaryDistance, isInsidePolygon } from './polygons';
export {
  createLinePath,
  projectCoordinates,
  unprojectPoint,
  type MapBounds,
  type MapPoint,
} from './projection';
