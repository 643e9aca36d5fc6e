import type { Theme } from './theme';

const LIGHT_MAP_COLORS = {
  water: '#cfe7f5',
  shallows: '#ddeff9',
  shoreline: '#a9cde2',
  land: '#eff3e0',
  park: '#dcebcb',
  regionBorder: '#c3cdb0',
  highway: '#e9bd7c',
  road: '#ffffff',
  townLabel: '#4c5560',
  waterLabel: '#3a6785',
};

export type MapColors = typeof LIGHT_MAP_COLORS;

const DARK_MAP_COLORS: MapColors = {
  water: '#101b2d',
  shallows: '#15243b',
  shoreline: '#3b5169',
  land: '#28333a',
  park: '#263d38',
  regionBorder: '#4a5860',
  highway: '#7d6c4f',
  road: '#3d4950',
  townLabel: '#c6ccd4',
  waterLabel: '#7f9fc4',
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
