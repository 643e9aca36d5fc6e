import { getClusterImageName, getDiscImageName, getGlyphImageName, getPinImageName } from '@fantail/domain';
import { Fragment } from 'react';
import { Platform } from 'react-native';
import { PIN_IMAGES } from '../../../assets/pins';
import { DIMMED_PIN_OPACITY } from '../../../constants/mapTheme';
import { usePinClusters } from '../../../hooks/map/usePinClusters';
import type { MapPin, MapViewProps } from '../mapTypes';
import { ImageMarker } from './ImageMarker';

const Z_INDEXES = { pin: 10, cluster: 20, car: 30, selectedPin: 40 };

/** A category that is not bundled is drawn in two layers: the disc of the nearest colour, and a glyph. */
function getPinImageNames({ color, iconName }: MapPin): string[] {
  const combinedName = getPinImageName(color, iconName);
  if (combinedName in PIN_IMAGES) return [combinedName];
  const glyphName = getGlyphImageName(iconName);
  return [getDiscImageName(color), glyphName in PIN_IMAGES ? glyphName : getGlyphImageName('location')];
}

interface TileMarkersProps extends Pick<
  MapViewProps,
  'pins' | 'selectedPinId' | 'carLocation' | 'onPinPress' | 'onClusterPress' | 'onCarPress'
> {
  zoom: number;
}

export function TileMarkers({
  pins,
  selectedPinId,
  carLocation,
  zoom,
  onPinPress,
  onClusterPress,
  onCarPress,
}: TileMarkersProps) {
  const { singlePins, clusters, selectedPin } = usePinClusters(pins, selectedPinId, zoom);
  const markerSetKey = JSON.stringify([
    [selectedPin, ...singlePins].map((pin) => pin && [pin.id, getPinImageNames(pin)]),
    clusters.map((cluster) => [cluster.id, cluster.pins.length]),
    Boolean(carLocation),
  ]);
  return (
    // On Android, react-native-maps 1.27 overwrites the marker at the index of an inserted one, and can then no
    // longer remove it. Replacing all markers together makes every insertion an append.
    <Fragment key={Platform.OS === 'android' ? markerSetKey : undefined}>
      {singlePins.map((pin) => (
        <ImageMarker
          key={pin.id}
          coordinates={pin}
          imageNames={getPinImageNames(pin)}
          label={pin.label}
          opacity={pin.isDimmed ? DIMMED_PIN_OPACITY : 1}
          zIndex={Z_INDEXES.pin}
          onPress={() => onPinPress?.(pin)}
        />
      ))}
      {clusters.map((cluster) => (
        <ImageMarker
          key={cluster.id}
          coordinates={cluster}
          imageNames={[getClusterImageName(cluster.pins.length)]}
          label={cluster.label}
          zIndex={Z_INDEXES.cluster}
          onPress={() => onClusterPress?.(cluster)}
        />
      ))}
      {carLocation && (
        <ImageMarker
          coordinates={carLocation}
          imageNames={['car']}
          label="Your car"
          zIndex={Z_INDEXES.car}
          onPress={onCarPress}
        />
      )}
      {selectedPin && (
        <ImageMarker
          key={selectedPin.id}
          coordinates={selectedPin}
          imageNames={['selection', ...getPinImageNames(selectedPin)]}
          label={selectedPin.label}
          zIndex={Z_INDEXES.selectedPin}
        />
      )}
    </Fragment>
  );
}
