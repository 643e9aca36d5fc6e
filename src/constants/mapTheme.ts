import type { Theme } from './theme';

const LIGHT_MAP_COLORS = {
  water: '#cfe7f5',
  shallows: '#ddeff9',
  shoreline: '#a9cde2',
  land: '#ecf2dc',
  park: '#dcebcb',
  regionBorder: '#c6d2b0',
  highway: '#e9bd7c',
  road: '#ffffff',
  townLabel: '#4c5560',
  waterLabel: '#3a6785',
};

export type MapColors = typeof LIGHT_MAP_COLORS;

const DARK_MAP_COLORS: MapColors = {
  water: '#152c47',
  shallows: '#1a3553',
  shoreline: '#4d6b84',
  land: '#364548',
  park: '#335044',
  regionBorder: '#576769',
  highway: '#917d58',
  road: '#4d5c60',
  townLabel: '#d5dbe1',
  waterLabel: '#8fb2d9',
};

export function getMapColors({ isDark }: Theme): MapColors {
  return isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}

/** Marker colours are the same in both themes, because the tile map's markers are prebuilt images. */
export const MARKER_COLORS = {
  outline: '#ffffff',
  accent: '#d03f74',
  car: '#5b2a66',
  user: '#1a73e8',
  userHalo: 'rgba(26, 115, 232, 0.22)',
};

export const MARKER_SHADOW = '0 1px 4px rgba(23, 21, 31, 0.3)';

export const DIMMED_PIN_OPACITY = 0.45;
