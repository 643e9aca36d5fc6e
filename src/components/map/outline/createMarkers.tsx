import { projectCoordinates, type Coordinates, type MapBounds } from '@fantail/domain';
import type { ReactNode } from 'react';
import { MARKER_COLORS } from '../../../constants/mapTheme';
import { SIZES } from '../../../constants/theme';
import type { ClusteredPins } from '../../../hooks/map/usePinClusters';
import type { MapPin, MapViewProps, NumberedMarker } from '../mapTypes';
import { ClusterSymbol } from './ClusterSymbol';
import {
  DISC_DIAMETER,
  DiscSymbol,
  DotSymbol,
  NUMBER_DIAMETER,
  NumberSymbol,
  TEARDROP_SIZE,
  TeardropSymbol,
  UserSymbol,
} from './markerSymbols';

/** Both frames are in screen points, relative to the marker's position. */
interface MarkerShape {
  touchFrame: MapBounds;
  symbolFrame: MapBounds;
}

export interface OutlineMarker extends MarkerShape {
  id: string;
  coordinates: Coordinates;
  symbol: ReactNode;
  label: string;
  hint?: string;
  isSelected?: boolean;
  onPress?: () => void;
}

export interface MarkerSources extends Pick<
  MapViewProps,
  'userLocation' | 'carLocation' | 'onPinPress' | 'onClusterPress' | 'onCarPress'
> {
  numberedMarkers?: readonly NumberedMarker[];
}

function createCenteredFrame(side: number): MapBounds {
  return { x: -side / 2, y: -side / 2, width: side, height: side };
}

const TEARDROP_FRAME = { x: -TEARDROP_SIZE.width / 2, y: -TEARDROP_SIZE.height, ...TEARDROP_SIZE };
const TEARDROP_SHAPE: MarkerShape = { touchFrame: TEARDROP_FRAME, symbolFrame: TEARDROP_FRAME };
const DISC_SHAPE: MarkerShape = {
  touchFrame: createCenteredFrame(SIZES.touchTarget),
  symbolFrame: createCenteredFrame(DISC_DIAMETER),
};

function createPinMarker(pin: MapPin, isSelected: boolean, { onPinPress }: MarkerSources): OutlineMarker {
  const PinSymbol = isSelected ? TeardropSymbol : DiscSymbol;
  return {
    ...(isSelected ? TEARDROP_SHAPE : DISC_SHAPE),
    id: pin.id,
    coordinates: pin,
    symbol: <PinSymbol color={pin.color} iconName={pin.iconName} isDimmed={pin.isDimmed} />,
    label: pin.label,
    hint: pin.description,
    isSelected,
    onPress: onPinPress && (() => onPinPress(pin)),
  };
}

/** A stop whose number would overlap an earlier number is drawn as a dot, below the numbers. */
function createStopMarkers(stops: readonly NumberedMarker[], resolution: number): OutlineMarker[] {
  const dots: OutlineMarker[] = [];
  const numbers: OutlineMarker[] = [];
  for (const stop of stops) {
    const point = projectCoordinates(stop);
    const hasOverlap = numbers
      .map(({ coordinates }) => projectCoordinates(coordinates))
      .some(({ x, y }) => Math.hypot(x - point.x, y - point.y) < NUMBER_DIAMETER * resolution);
    const marker = { ...DISC_SHAPE, id: `stop-${stop.id}`, coordinates: stop, label: `Stop ${stop.number}` };
    if (hasOverlap) dots.push({ ...marker, symbol: <DotSymbol /> });
    else numbers.push({ ...marker, symbol: <NumberSymbol number={stop.number} /> });
  }
  return [...dots, ...numbers];
}

function createLocationMarkers({ carLocation, userLocation, onCarPress }: MarkerSources): OutlineMarker[] {
  const markers: OutlineMarker[] = [];
  if (userLocation) {
    markers.push({
      ...DISC_SHAPE,
      id: 'user',
      coordinates: userLocation,
      symbol: <UserSymbol />,
      label: 'Your location',
    });
  }
  if (carLocation) {
    markers.push({
      ...TEARDROP_SHAPE,
      id: 'car',
      coordinates: carLocation,
      symbol: <TeardropSymbol color={MARKER_COLORS.car} iconName="car" />,
      label: 'Your car',
      onPress: onCarPress,
    });
  }
  return markers;
}

/** Returns every marker of the outline map, from the bottom layer to the top. */
export function createMarkers(
  { clusters, singlePins, selectedPin }: ClusteredPins,
  sources: MarkerSources,
  resolution: number,
): OutlineMarker[] {
  const { numberedMarkers = [], onClusterPress } = sources;
  return [
    ...singlePins.map((pin) => createPinMarker(pin, false, sources)),
    ...clusters.map((cluster) => ({
      ...DISC_SHAPE,
      id: cluster.id,
      coordinates: cluster,
      symbol: <ClusterSymbol pins={cluster.pins} />,
      label: cluster.label,
      onPress: onClusterPress && (() => onClusterPress(cluster)),
    })),
    ...createStopMarkers(numberedMarkers, resolution),
    ...createLocationMarkers(sources),
    ...(selectedPin ? [createPinMarker(selectedPin, true, sources)] : []),
  ];
}
