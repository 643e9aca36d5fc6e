import { getLuma, mixColors, multiplyColors } from './color';
import { CANVAS_WIDTH } from './geometry';
import type { Scene } from './loadScenes';
import type { Palette } from './palettes';
import type { Layer } from './parseLayer';
import { createRandom, type Random } from './random';

export interface Tones {
  highlight: string;
  lit: string;
  midtone: string;
  shade: string;
}

export interface LayerContext extends Layer, Pick<Scene, 'palette' | 'horizonY' | 'sun'> {
  random: Random;
  /** 1 when shadows fall to the right, -1 when they fall to the left. */
  shadowDirection: number;
  /** Markup of the layers behind this one, for reflections. */
  backgroundMarkup: string;
  /** Applies the scene's light and the layer's haze to a surface colour. */
  getTones: (surfaceColor: string) => Tones;
}

export type LayerRenderer = (context: LayerContext) => string;

function calculateTones(surfaceColor: string, palette: Palette, haze: number): Tones {
  const hazeColor = haze >= 0 ? palette.distance : mixColors(palette.shadow, '#04161a', 0.72);
  // Pale surfaces take less haze and darkness, so snow and white buildings stay bright.
  const getAttenuation = (color: string) => 1 - 0.8 * getLuma(color) ** 4;
  const hazeWeight = 1 - (1 - Math.abs(haze)) ** 1.35;
  const applyHaze = (color: string) => mixColors(color, hazeColor, hazeWeight * getAttenuation(color));
  const darkness = palette.darkness * getAttenuation(surfaceColor);
  const applyLight = (color: string) =>
    mixColors(multiplyColors(color, palette.light), palette.shadow, darkness);
  const lit = applyLight(surfaceColor);
  // Multiplying a colour by itself raises its saturation, which keeps shaded faces from turning grey.
  const saturated = multiplyColors(lit, mixColors(surfaceColor, '#e4e4ff', 0.5));
  const shade = mixColors(saturated, palette.shadow, 0.42 - 0.08 * getLuma(surfaceColor));

  return {
    highlight: applyHaze(applyLight(mixColors(surfaceColor, '#f6f7a8', 0.24))),
    lit: applyHaze(lit),
    midtone: applyHaze(mixColors(lit, shade, 0.5)),
    shade: applyHaze(shade),
  };
}

export function createLayerContext(scene: Scene, layer: Layer, backgroundMarkup: string): LayerContext {
  const { id, palette, horizonY, sun } = scene;
  return {
    ...layer,
    palette,
    horizonY,
    sun,
    backgroundMarkup,
    // Each layer has its own seed, so editing one layer leaves the others unchanged.
    random: createRandom(`${id} ${layer.source}`),
    shadowDirection: sun && sun.x > CANVAS_WIDTH / 2 ? -1 : 1,
    getTones: (surfaceColor) => calculateTones(surfaceColor, palette, layer.haze),
  };
}
