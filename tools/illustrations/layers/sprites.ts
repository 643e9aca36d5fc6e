import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getLuma, mixColors } from '../color';
import type { LayerRenderer } from '../layerContext';
import { getWindowColor } from './buildings';
import { createInstanceRenderer } from './placement';

const SPRITE_DIRECTORY = path.resolve(__dirname, '../sprites');

/**
 * Returns a renderer for sprites/`name`.svg, or undefined when the file does not exist. Six-digit hex colours
 * take the scene's light, shorter ones stay as they are, and `currentColor` is window glass.
 */
export function loadSpriteRenderer(name: string): LayerRenderer | undefined {
  const spritePath = path.join(SPRITE_DIRECTORY, `${name}.svg`);
  if (!existsSync(spritePath)) return undefined;
  const markup = readFileSync(spritePath, 'utf8').replace(/<\/?svg[^>]*>/g, '');

  return createInstanceRenderer((context) => {
    // Fully tinted pale walls would match the sky, so near sprites keep part of their original colour.
    const originalWeight = context.haze === 0 ? 0.62 : 0;
    const litMarkup = markup.replace(/#[\da-f]{6}\b/g, (color) =>
      mixColors(context.getTones(color).lit, color, originalWeight * getLuma(color) ** 2),
    );
    return `<g color="${getWindowColor(context)}">${litMarkup}</g>`;
  });
}
