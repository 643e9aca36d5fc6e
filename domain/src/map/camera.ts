import type { Coordinates } from '../common';
import { MAP_UNITS_PER_DEGREE, projectCoordinates, unprojectPoint, type MapBounds } from './projection';

/** The width of the world in points at zoom 0, as Google Maps defines it. */
export const MAP_TILE_SIZE = 256;

const RESOLUTION_AT_ZOOM_0 = (360 * MAP_UNITS_PER_DEGREE) / MAP_TILE_SIZE;

export interface MapSize {
  width: number;
  height: number;
}

export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The coordinates at the centre of a map, and its zoom level. */
export interface MapCamera extends Coordinates {
  zoom: number;
}

/** A camera in map units. `resolution` is the number of map units per screen point. */
export type ProjectedCamera = { x: number; y: number; resolution: number };

export function getResolution(zoom: number): number {
  return RESOLUTION_AT_ZOOM_0 / 2 ** zoom;
}

export function projectCamera(camera: MapCamera): ProjectedCamera {
  return { ...projectCoordinates(camera), resolution: getResolution(camera.zoom) };
}

export function unprojectCamera(camera: ProjectedCamera): MapCamera {
  return { ...unprojectPoint(camera), zoom: Math.log2(RESOLUTION_AT_ZOOM_0 / camera.resolution) };
}

/** Returns the area that a map of `size` shows, extended on each side by `margin` points. */
export function getVisibleBounds(
  { x, y, resolution }: ProjectedCamera,
  size: MapSize,
  margin = 0,
): MapBounds {
  const width = (size.width + 2 * margin) * resolution;
  const height = (size.height + 2 * margin) * resolution;
  return { x: x - width / 2, y: y - height / 2, width, height };
}

interface FitOptions {
  size: MapSize;
  insets: MapInsets;
  minZoom?: number;
  maxZoom: number;
}

/** Returns the closest camera that centres `bounds` in the part of the map inside `insets`. */
export function fitCamera(bounds: MapBounds, { size, insets, minZoom = 0, maxZoom }: FitOptions): MapCamera {
  const fittedResolution = Math.max(
    bounds.width / Math.max(1, size.width - insets.left - insets.right),
    bounds.height / Math.max(1, size.height - insets.top - insets.bottom),
  );
  const resolution = Math.max(getResolution(maxZoom), Math.min(getResolution(minZoom), fittedResolution));
  return unprojectCamera({
    x: bounds.x + (bounds.width + (insets.right - insets.left) * resolution) / 2,
    y: bounds.y + (bounds.height + (insets.bottom - insets.top) * resolution) / 2,
    resolution,
  });
}
