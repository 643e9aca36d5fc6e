import type { Coordinates } from '../common';

const MAX_TEXT_LENGTH = 80;
const DECIMAL = '\\d+(?:\\.\\d+)?';
const ANGLE = `[+-]?${DECIMAL}(?: ?°(?: ?${DECIMAL} ?'(?: ?${DECIMAL} ?")?)?)?`;
const SEPARATOR = '[ ,;/]';
const PAIR_PATTERNS = [
  `^(${ANGLE})${SEPARATOR}+(${ANGLE})$`,
  `^(${ANGLE} ?[NSEW])${SEPARATOR}*(${ANGLE} ?[NSEW])$`,
  `^([NSEW] ?${ANGLE})${SEPARATOR}*([NSEW] ?${ANGLE})$`,
].map((source) => new RegExp(source));

function normalizeSymbols(text: string): string {
  return text
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[\s()]+/g, ' ')
    .trim();
}

function parseAngle(text: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = (text.match(/[\d.]+/g) ?? []).map(Number);
  if (minutes >= 60 || seconds >= 60) return NaN;
  const magnitude = Number((degrees + minutes / 60 + seconds / 3600).toFixed(6));
  return /[-SW]/.test(text) ? -magnitude : magnitude;
}

/**
 * Parses decimal degrees, or degrees with minutes and seconds. Latitude comes first unless hemisphere letters
 * state otherwise. Ranges are not checked, so that `getCoordinatesError` can recognize swapped values.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = normalizeSymbols(text);
  if (normalizedText.length > MAX_TEXT_LENGTH) return null;
  const [, first, second] = PAIR_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean) ?? [];
  if (!first || !second) return null;

  const [latText, lngText] = /[EW]/.test(first) ? [second, first] : [first, second];
  if (/[EW]/.test(latText) || /[NS]/.test(lngText)) return null;
  const lat = parseAngle(latText);
  const lng = parseAngle(lngText);
  return Number.isNaN(lat) || Number.isNaN(lng) ? null : { lat, lng };
}
