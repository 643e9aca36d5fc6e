import {
  containsPoint,
  layoutLabels,
  projectCoordinates,
  translateFrame,
  unprojectCamera,
  type LabelLayout,
  type MapBounds,
  type MapSize,
  type NamedCoordinates,
  type ProjectedCamera,
} from '@fantail/domain';
import towns from '../../../../content/towns.json';
import { getScreenPoint } from '../../../utils/outlineCamera';
import type { MapPin } from '../mapTypes';
import type { OutlineMarker } from './createMarkers';

export const LABEL_LINE_HEIGHT = 14;

const MIN_PIN_LABEL_ZOOM = 7;
const MAX_LINE_LENGTH = 19;
/** Text is not measured, so this is a generous mean advance of the label font in points. */
const CHARACTER_WIDTH = 6.2;
const LABEL_PADDING = 10;

/** The wider gaps clear a marker that covers the labelled position. */
const GAPS_BY_KIND = { pin: [2, 17], town: [6, 18, 32], water: [0] };
const ATTRIBUTION_FRAME = { x: -100, y: -20, width: 100, height: 20 };

const WATER_BODIES = [
  { name: 'Tasman Sea', lat: -38.6, lng: 168.4, minZoom: 4 },
  { name: 'Pacific Ocean', lat: -44.6, lng: 173.4, minZoom: 5 },
  { name: 'Cook Strait', lat: -41.5, lng: 174.4, minZoom: 7 },
  { name: 'Foveaux Strait', lat: -46.55, lng: 167.7, minZoom: 7 },
  { name: 'Hauraki Gulf', lat: -36.55, lng: 175, minZoom: 8 },
  { name: 'Chatham Islands', lat: -43.55, lng: -176.8, minZoom: 3 },
];

interface LabelSource extends NamedCoordinates {
  id: string;
  kind: keyof typeof GAPS_BY_KIND;
}

export type MapLabel = LabelSource & LabelLayout;

interface LabelOptions {
  camera: ProjectedCamera;
  size: MapSize;
  bounds: MapBounds;
  /** The pins that are drawn on their own, in order of priority. */
  pins: MapPin[];
  markers: OutlineMarker[];
}

function listLabelSources(pins: MapPin[], zoom: number): LabelSource[] {
  const labelledPins = zoom >= MIN_PIN_LABEL_ZOOM ? pins : [];
  const pinNames = new Set(labelledPins.map((pin) => pin.label));
  const selectFeatures = (features: typeof towns, kind: LabelSource['kind']) =>
    features
      .filter(({ name, minZoom }) => zoom >= minZoom && !pinNames.has(name))
      .map(({ name, lat, lng }) => ({ id: name, name, lat, lng, kind }));
  return [
    ...labelledPins.map(({ id, label, lat, lng }): LabelSource => ({
      id,
      name: label,
      lat,
      lng,
      kind: 'pin',
    })),
    ...selectFeatures(towns, 'town'),
    ...selectFeatures(WATER_BODIES, 'water'),
  ];
}

function estimateTextSize(text: string): MapSize {
  return {
    width: Math.min(text.length, MAX_LINE_LENGTH) * CHARACTER_WIDTH + LABEL_PADDING,
    height: (text.length > MAX_LINE_LENGTH ? 2 : 1) * LABEL_LINE_HEIGHT,
  };
}

/** Returns the names of the pins, towns and seas within `bounds` that fit between `markers`. */
export function createLabels({ camera, size, bounds, pins, markers }: LabelOptions): MapLabel[] {
  const candidates = listLabelSources(pins, unprojectCamera(camera).zoom)
    .filter((source) => containsPoint(bounds, projectCoordinates(source)))
    .map((source) => ({
      ...source,
      ...estimateTextSize(source.name),
      anchor: getScreenPoint(projectCoordinates(source), camera, size),
      gaps: GAPS_BY_KIND[source.kind],
    }));
  const markerFrames = markers.map(({ coordinates, symbolFrame }) =>
    translateFrame(symbolFrame, getScreenPoint(projectCoordinates(coordinates), camera, size)),
  );
  const attributionFrame = translateFrame(ATTRIBUTION_FRAME, { x: size.width, y: size.height });
  return layoutLabels(candidates, [...markerFrames, attributionFrame], size);
}
