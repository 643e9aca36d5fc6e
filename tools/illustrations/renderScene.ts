import sharp from 'sharp';

import { addAlpha, mixColors } from './color';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from './geometry';
import { createLayerContext } from './layerContext';
import { getLayerRenderer } from './layers';
import { drawSky } from './layers/sky';
import type { Scene } from './loadScenes';
import { applyGradient, drawRectangle } from './svg';

const IMAGE_WIDTH_PX = 900;
const IMAGE_HEIGHT_PX = 750;

/** Darkens the bottom of the image, which adds depth and sits under a card's white text. */
function drawForegroundShade({ palette }: Scene): string {
  const colors = [0, 0.05, 0.18].map((opacity) =>
    addAlpha(mixColors(palette.shadow, '#10102c', 0.4), opacity),
  );
  return applyGradient(
    drawRectangle(0, 0, CANVAS_WIDTH, CANVAS_HEIGHT),
    CANVAS_HEIGHT * 0.7,
    CANVAS_HEIGHT,
    colors,
  );
}

function drawScene(scene: Scene): string {
  let markup = '';
  for (const layer of scene.layers) {
    const drawLayer = getLayerRenderer(layer.type);
    if (!drawLayer) throw new Error(`scene ${scene.id} is invalid: unknown layer type: ${layer.type}`);
    markup += drawLayer(createLayerContext(scene, layer, markup));
  }
  const dimensions = `viewBox="0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}" width="${IMAGE_WIDTH_PX}" height="${IMAGE_HEIGHT_PX}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${dimensions}>${drawSky(scene)}${markup}${drawForegroundShade(scene)}</svg>`;
}

/** Returns the scene as a WebP image. */
export async function renderScene(scene: Scene): Promise<Buffer> {
  return sharp(Buffer.from(drawScene(scene)))
    .removeAlpha()
    .webp({ quality: scene.quality, effort: 6, smartSubsample: true, smartDeblock: true })
    .toBuffer();
}
