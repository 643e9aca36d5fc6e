import {
  containsPoint,
  fitCamera,
  getMapBounds,
  MAINLAND_BOUNDS,
  projectCamera,
  projectCoordinates,
  type Coordinates,
  type MapCamera,
  type MapInsets,
  type MapSize,
} from '@fantail/domain';
import { useRef, useState, type RefObject } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapHandle } from '../../components/map/mapTypes';
import { getScreenPoint } from '../../utils/outlineCamera';

/** Shows about 80 km across a phone. */
const LOCAL_ZOOM = 9;

const FILTER_BAR_HEIGHT = 56;
const TOP_CONTROLS_HEIGHT = 130;
const SIDE_CONTROLS_WIDTH = 80;
const PREVIEW_CARD_HEIGHT = 190;

export interface MapCameraControls {
  mapRef: RefObject<MapHandle | null>;
  /** The latest camera. A map that mounts later starts from it. */
  camera: MapCamera;
  onCameraChange: (camera: MapCamera) => void;
  moveCamera: (camera: MapCamera) => void;
  showCountry: () => void;
  showCoordinates: (coordinates: readonly Coordinates[], minZoom?: number) => void;
  /** Moves `position` to the centre of the map, which is the fixed point of the zoom buttons. */
  showPosition: (position: Coordinates) => void;
  /** Pans without changing the zoom. */
  centerCoordinates: (coordinates: Coordinates) => void;
  /** Returns false when `coordinates` are off screen or under a control. */
  isInView: (coordinates: Coordinates) => boolean;
}

/** Controls the camera of the Map tab, which starts at `initialFocus` or shows the whole country. */
export function useMapCamera(size: MapSize, initialFocus: Coordinates | undefined): MapCameraControls {
  const mapRef = useRef<MapHandle>(null);
  const safeAreaTop = useSafeAreaInsets().top;
  // The islands run diagonally, so the controls in the corners cover only sea.
  const countryInsets: MapInsets = { top: safeAreaTop + FILTER_BAR_HEIGHT, right: 20, bottom: 28, left: 20 };
  const insets: MapInsets = {
    top: safeAreaTop + TOP_CONTROLS_HEIGHT,
    right: SIDE_CONTROLS_WIDTH,
    bottom: PREVIEW_CARD_HEIGHT,
    left: 48,
  };

  function getCountryCamera(): MapCamera {
    return fitCamera(MAINLAND_BOUNDS, { size, insets: countryInsets, maxZoom: LOCAL_ZOOM });
  }

  function getFittedCamera(coordinates: readonly Coordinates[], minZoom = 0): MapCamera {
    return fitCamera(getMapBounds(coordinates), {
      size,
      insets,
      minZoom,
      maxZoom: Math.max(minZoom, LOCAL_ZOOM),
    });
  }

  const [camera, setCamera] = useState(() =>
    initialFocus ? getFittedCamera([initialFocus]) : getCountryCamera(),
  );

  function moveCamera(target: MapCamera): void {
    setCamera(target);
    mapRef.current?.moveTo(target);
  }

  function isInView(coordinates: Coordinates): boolean {
    const clearArea = {
      x: 0,
      y: insets.top,
      width: size.width,
      height: size.height - insets.top - insets.bottom,
    };
    return containsPoint(
      clearArea,
      getScreenPoint(projectCoordinates(coordinates), projectCamera(camera), size),
    );
  }

  return {
    mapRef,
    camera,
    onCameraChange: setCamera,
    moveCamera,
    showCountry: () => moveCamera(getCountryCamera()),
    showCoordinates: (coordinates, minZoom) => moveCamera(getFittedCamera(coordinates, minZoom)),
    showPosition: ({ lat, lng }) => moveCamera({ lat, lng, zoom: Math.max(camera.zoom, LOCAL_ZOOM) }),
    centerCoordinates: (coordinates) =>
      moveCamera(fitCamera(getMapBounds([coordinates]), { size, insets, maxZoom: camera.zoom })),
    isInView,
  };
}
