import { containsPoint, getVisibleBounds, projectCoordinates, unprojectCamera } from '@fantail/domain';
import type { OutlineCamera } from '../../../hooks/map/useOutlineCamera';
import { usePinClusters } from '../../../hooks/map/usePinClusters';
import type { MapViewProps } from '../mapTypes';
import { createLabels } from './createLabels';
import { createMarkers, type MarkerSources } from './createMarkers';
import { LabelText } from './LabelText';
import { MapAnchor } from './MapAnchor';
import { MarkerTarget } from './MarkerTarget';

/** Markers and labels this many points outside the viewport are mounted, so that a pan reveals them. */
const OFFSCREEN_MARGIN = 100;

type OverlayLayerProps = MarkerSources &
  Pick<MapViewProps, 'size' | 'pins' | 'selectedPinId' | 'isInteractive'> &
  Pick<OutlineCamera, 'liveCamera' | 'settledCamera'>;

/** The labels and markers of the outline map. */
export function OverlayLayer({
  liveCamera,
  settledCamera,
  size,
  pins,
  selectedPinId,
  isInteractive,
  ...markerSources
}: OverlayLayerProps) {
  // A cluster that cannot be opened would only hide its pins.
  const clusterZoom = markerSources.onClusterPress ? unprojectCamera(settledCamera).zoom : Infinity;
  const clusteredPins = usePinClusters(pins, selectedPinId, clusterZoom);
  const { selectedPin, singlePins } = clusteredPins;
  const bounds = getVisibleBounds(settledCamera, size, isInteractive ? OFFSCREEN_MARGIN : 0);
  const markers = createMarkers(clusteredPins, markerSources, settledCamera.resolution).filter(
    ({ coordinates }) => containsPoint(bounds, projectCoordinates(coordinates)),
  );
  const labelledPins = selectedPin ? [selectedPin, ...singlePins] : singlePins;
  const labels = createLabels({ camera: settledCamera, size, bounds, pins: labelledPins, markers });

  return (
    <>
      {labels.map((label) => (
        <MapAnchor key={label.id} liveCamera={liveCamera} size={size} coordinates={label} frame={label.frame}>
          <LabelText label={label} />
        </MapAnchor>
      ))}
      {markers.map((marker) => (
        <MapAnchor
          key={marker.id}
          liveCamera={liveCamera}
          size={size}
          coordinates={marker.coordinates}
          frame={marker.touchFrame}
          isPressable={marker.onPress !== undefined}
        >
          <MarkerTarget marker={marker} />
        </MapAnchor>
      ))}
    </>
  );
}
