import { getVisibleBounds, projectCamera, unprojectCamera, type MapCamera, type MapSize } from './camera';
import { MAP_UNITS_PER_DEGREE, projectCoordinates, unprojectPoint } from './projection';

/** The visible area as a native map describes it. `latitude` is the mean of the north and south edges. */
export interface NativeRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export function convertCameraToRegion(camera: MapCamera, size: MapSize): NativeRegion {
  const bounds = getVisibleBounds(projectCamera(camera), size);
  const northLat = unprojectPoint(bounds).lat;
  const southLat = unprojectPoint({ x: bounds.x, y: bounds.y + bounds.height }).lat;
  return {
    latitude: (northLat + southLat) / 2,
    longitude: camera.lng,
    latitudeDelta: northLat - southLat,
    longitudeDelta: bounds.width / MAP_UNITS_PER_DEGREE,
  };
}

export function convertRegionToCamera(region: NativeRegion, size: MapSize): MapCamera {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  // Android reports east minus west, which is negative while longitude 180° is in view.
  const widthDegrees = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  const north = projectCoordinates({ lat: latitude + latitudeDelta / 2, lng: longitude });
  const south = projectCoordinates({ lat: latitude - latitudeDelta / 2, lng: longitude });
  return unprojectCamera({
    x: north.x,
    y: (north.y + south.y) / 2,
    resolution: (widthDegrees * MAP_UNITS_PER_DEGREE) / size.width,
  });
}
