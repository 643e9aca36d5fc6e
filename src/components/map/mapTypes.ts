import type { Coordinates, MapCamera, MapSize } from '@fantail/domain';
import type { Ref } from 'react';
import type { IconName } from '../common/Icon';

export interface MapPin extends Coordinates {
  id: string;
  label: string;
  /** Read by a screen reader after the label. */
  description?: string;
  color: string;
  iconName: IconName;
  isDimmed?: boolean;
}

export interface PinCluster extends Coordinates {
  id: string;
  label: string;
  pins: MapPin[];
  /** The lowest zoom level at which the cluster splits. */
  expansionZoom: number;
}

export interface NumberedMarker extends Coordinates {
  id: string;
  number: number;
}

export interface MapHandle {
  moveTo: (camera: MapCamera) => void;
}

/** The props that the tile map and the outline map share. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  size: MapSize;
  initialCamera: MapCamera;
  isInteractive?: boolean;
  /** Pass a memoized array: a new one rebuilds the cluster index. */
  pins?: readonly MapPin[];
  selectedPinId?: string;
  /** Set only while location permission is granted. */
  userLocation?: Coordinates | null;
  carLocation?: Coordinates | null;
  /** Called when a gesture or an animation ends. */
  onCameraChange?: (camera: MapCamera) => void;
  onPress?: (coordinates: Coordinates) => void;
  onPinPress?: (pin: MapPin) => void;
  onClusterPress?: (cluster: PinCluster) => void;
  onCarPress?: () => void;
}
