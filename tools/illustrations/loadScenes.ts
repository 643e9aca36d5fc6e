import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { array, number, object, string } from 'yup';

import type { Point } from './geometry';
import { type Palette, PALETTES } from './palettes';
import { GRID_SCALE, type Layer, parseLayer, parsePoint } from './parseLayer';

export interface Scene {
  id: string;
  palette: Palette;
  horizonY: number;
  /** Centre and radius of the sun, or of the moon in a palette with stars. */
  sun?: Point;
  layers: Layer[];
  /** WebP quality from 1 to 100. */
  quality: number;
}

const DEFAULT_WEBP_QUALITY = 40;
const SCENE_DIRECTORY = path.resolve(__dirname, '../../content/scenes');

const sceneSchema = object({
  palette: string().required(),
  horizon: number().min(1).max(100).required(),
  sun: string(),
  quality: number().integer().min(1).max(100).default(DEFAULT_WEBP_QUALITY),
  layers: array(string().required()).min(1).required(),
}).exact('unknown field: ${properties}');

export function parseScene(id: string, sceneData: unknown): Scene {
  try {
    const { palette: paletteName, horizon, sun, quality, layers } = sceneSchema.validateSync(sceneData);
    const palette = PALETTES[paletteName];
    if (!palette) throw new Error(`unknown palette: ${paletteName}`);
    return {
      id,
      palette,
      quality,
      horizonY: horizon * GRID_SCALE,
      sun: sun ? parsePoint(sun) : undefined,
      layers: layers.map(parseLayer),
    };
  } catch (error) {
    throw new Error(`scene ${id} is invalid: ${String(error)}`, { cause: error });
  }
}

export function loadScenes(): Scene[] {
  return readdirSync(SCENE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .flatMap((fileName) =>
      Object.entries(JSON.parse(readFileSync(path.join(SCENE_DIRECTORY, fileName), 'utf8'))),
    )
    .map(([id, sceneData]) => parseScene(id, sceneData));
}
