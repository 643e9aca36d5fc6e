import sharp from 'sharp';

import { CANVAS_HEIGHT, CANVAS_WIDTH } from './geometry';
import { createLayerContext } from './layerContext';
import { getLayerRenderer } from './layers';
import { drawSky } from './layers/sky';
import type { Scene } from './loadScenes';

const IMAGE_WIDTH_PX = 900;
const IMAGE_HEIGHT_PX = 750;
const WEBP_QUALITY = 40;

function drawScene(scene: Scene): string {
  let markup = '';
  for (const layer of scene.layers) {
    const drawLayer = getLayerRenderer(layer.type);
    if (!drawLayer) throw new Error(`scene ${scene.id} is invalid: unknown layer type: ${layer.type}`);
    markup += drawLayer(createLayerContext(scene, layer, markup));
  }
  const dimensions = `viewBox="0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}" width="${IMAGE_WIDTH_PX}" height="${IMAGE_HEIGHT_PX}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${dimensions}>${drawSky(scene)}${markup}</svg>`;
}

/** Returns the scene as a WebP image. */
export async function renderScene(scene: Scene): Promise<Buffer> {
  return sharp(Buffer.from(drawScene(scene)))
    .removeAlpha()
    .webp({ quality: WEBP_QUALITY, effort: 6, smartSubsample: true, smartDeblock: true })
    .toBuffer();
}
