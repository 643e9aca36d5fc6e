import { MAP_TILE_SIZE } from '@fantail/domain';
import { useMemo } from 'react';
import Supercluster from 'supercluster';
import type { MapPin, PinCluster } from '../../components/map/mapTypes';

const CLUSTER_RADIUS = 36;
const WORLD_BOUNDING_BOX: [number, number, number, number] = [-180, -90, 180, 90];

type PinIndex = Supercluster<{ pin: MapPin }>;

export interface ClusteredPins {
  singlePins: MapPin[];
  clusters: PinCluster[];
  selectedPin: MapPin | undefined;
}

export function createPinIndex(pins: readonly MapPin[]): PinIndex {
  const index: PinIndex = new Supercluster({ radius: CLUSTER_RADIUS, extent: MAP_TILE_SIZE });
  return index.load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
}

export function groupPins(index: PinIndex, zoom: number, selectedPin: MapPin | undefined): ClusteredPins {
  const singlePins: MapPin[] = [];
  const clusters: PinCluster[] = [];
  for (const { properties, geometry } of index.getClusters(WORLD_BOUNDING_BOX, zoom)) {
    if (!('cluster_id' in properties)) {
      if (properties.pin !== selectedPin) singlePins.push(properties.pin);
      continue;
    }
    const pins = index
      .getLeaves(properties.cluster_id, Infinity)
      .map((leaf) => leaf.properties.pin)
      .filter((pin) => pin !== selectedPin);
    if (pins.length === 1) {
      singlePins.push(...pins);
      continue;
    }
    const [lng = 0, lat = 0] = geometry.coordinates;
    clusters.push({
      id: `cluster-${properties.cluster_id}`,
      lat,
      lng,
      label: `${pins.length} places near ${pins[0]?.label}`,
      pins,
      expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
    });
  }
  return { singlePins, clusters, selectedPin };
}

/** Groups the pins that would overlap at `zoom`. The selected pin is never part of a cluster. */
export function usePinClusters(
  pins: readonly MapPin[] | undefined,
  selectedPinId: string | undefined,
  zoom: number,
): ClusteredPins {
  const index = useMemo(() => createPinIndex(pins ?? []), [pins]);
  const selectedPin = pins?.find((pin) => pin.id === selectedPinId);
  // A native map that is sent to an integer zoom can stop marginally short of it.
  const integerZoom = Math.floor(zoom + 0.05);
  return useMemo(() => groupPins(index, integerZoom, selectedPin), [index, integerZoom, selectedPin]);
}
