import type { Coordinates } from '@fantail/domain';
import { Marker } from 'react-native-maps';
import { PIN_IMAGES } from '../../../assets/pins';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface ImageMarkerProps {
  coordinates: Coordinates;
  /** Keys of `PIN_IMAGES`, from the bottom layer to the top. */
  imageNames: string[];
  label: string;
  zIndex: number;
  opacity?: number;
  onPress?: () => void;
}

/** Markers are images, because Android clips a marker's child views and redraws them on every frame. */
export function ImageMarker({
  coordinates,
  imageNames,
  label,
  zIndex,
  opacity = 1,
  onPress,
}: ImageMarkerProps) {
  return imageNames.map((imageName, layerIndex) => (
    <Marker
      key={imageName}
      coordinate={{ latitude: coordinates.lat, longitude: coordinates.lng }}
      image={PIN_IMAGES[imageName]}
      anchor={CENTER_ANCHOR}
      accessibilityLabel={label}
      opacity={opacity}
      zIndex={zIndex + layerIndex}
      tracksViewChanges={false}
      stopPropagation
      onPress={() => onPress?.()}
    />
  ));
}
