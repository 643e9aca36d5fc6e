import type { NamedCoordinates } from '../catalog';

/** XML 1.0 has no representation, not even an entity, for control characters and unpaired surrogates. */
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

export interface GpxPoint extends NamedCoordinates {
  description?: string;
}

interface GpxDocument {
  name: string;
  waypoints: GpxPoint[];
  routes?: { name: string; points: GpxPoint[] }[];
}

function serializeText(tagName: string, text: string): string {
  const escapedText = text
    .replace(INVALID_XML_CHARACTERS, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
  return `<${tagName}>${escapedText}</${tagName}>`;
}

function serializePoint(tagName: 'wpt' | 'rtept', { lat, lng, name, description }: GpxPoint): string {
  const children = serializeText('name', name) + (description ? serializeText('desc', description) : '');
  return `<${tagName} lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}">${children}</${tagName}>`;
}

/** Returns a GPX 1.1 document. */
export function serializeGpx({ name, waypoints, routes = [] }: GpxDocument): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Fantail" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata>${serializeText('name', name)}</metadata>`,
    ...waypoints.map((point) => `  ${serializePoint('wpt', point)}`),
    ...routes.flatMap((route) => [
      '  <rte>',
      `    ${serializeText('name', route.name)}`,
      ...route.points.map((point) => `    ${serializePoint('rtept', point)}`),
      '  </rte>',
    ]),
    '</gpx>\n',
  ].join('\n');
}
