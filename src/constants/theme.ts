import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  primary: '#d03f74',
  primaryButton: '#d03f74',
  primaryText: '#b52d60',
  primaryTint: '#fbecf1',
  background: '#f8f9fa',
  surface: '#ffffff',
  inputBackground: '#f0f1f4',
  border: '#e9ecef',
  text: '#17151f',
  textSecondary: '#626b74',
  success: '#1a7a43',
  successTint: '#e2f2e8',
  warning: '#7a5200',
  warningTint: '#fff2cc',
  error: '#c62839',
  errorTint: '#fdecee',
  info: '#1f5fc4',
  infoTint: '#e3ecfb',
  violet: '#6a3fc0',
  violetTint: '#ece5f9',
  star: '#d98e04',
  /** Text and icons on a picture, a gradient or a filled button. */
  onAccent: '#ffffff',
  /** The background of a pill or button on a picture. */
  overlay: 'rgba(23, 21, 31, 0.6)',
  /** The background of a tile or track on a gradient. */
  highlight: 'rgba(255, 255, 255, 0.2)',
  toast: '#26232f',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  ...LIGHT_COLORS,
  primary: '#ff7fab',
  primaryText: '#ff9cbe',
  primaryTint: '#3a1f2e',
  background: '#121118',
  surface: '#1e1c27',
  inputBackground: '#2a2835',
  border: '#302e3b',
  text: '#f5f3f8',
  textSecondary: '#a9a6b6',
  success: '#5fd08d',
  successTint: '#18322a',
  warning: '#ffd37a',
  warningTint: '#3a2f17',
  error: '#ff8a94',
  errorTint: '#3d1e25',
  info: '#8fb8ff',
  infoTint: '#1d2a47',
  violet: '#c3a8ff',
  violetTint: '#2e2548',
  star: '#f5b323',
  toast: '#3a3748',
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

/** Pairs of a foreground and a background colour with a contrast of at least 4.5:1. */
export const TONES = {
  primary: { foreground: 'primaryText', background: 'primaryTint' },
  neutral: { foreground: 'textSecondary', background: 'inputBackground' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
  info: { foreground: 'info', background: 'infoTint' },
  violet: { foreground: 'violet', background: 'violetTint' },
  surface: { foreground: 'primaryText', background: 'surface' },
  overlay: { foreground: 'onAccent', background: 'overlay' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const GRADIENTS = {
  list: ['#d03f74', '#a82a66'],
  parks: ['#1d8549', '#0b7673'],
  weather: ['#2a6fdb', '#4b4fc4'],
  car: ['#1c1840', '#5b2a66'],
} as const;

export const FONT_FAMILIES = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.7 },
  heading: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 24, lineHeight: 31, letterSpacing: -0.5 },
  section: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 19, lineHeight: 25, letterSpacing: -0.3 },
  item: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const RADII = { photo: 24, gradient: 20, card: 18, control: 15, tile: 13, pill: 999 };

export const SPACING = { gutter: 16, gap: 12, section: 20 };

export const ROW_LAYOUT = { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap } as const;

export const SIZES = { button: 50, touchTarget: 44 };

export const SHADOWS = {
  card: '0 2px 10px rgba(23, 21, 31, 0.05)',
  floating: '0 6px 18px rgba(23, 21, 31, 0.12)',
  button: '0 4px 10px rgba(208, 63, 116, 0.25)',
};

export const DURATIONS_MS = { fast: 150, normal: 250 };
