import path from 'node:path';

import sharp from 'sharp';

import { writeContactSheets } from '../writeContactSheets';
import { getImagePath, getTotalImageBytes } from './assetFiles';

const SHEET_LAYOUT = { columnCount: 4, rowCount: 3 };
const THUMBNAIL_WIDTH_PX = 360;
const LABEL_HEIGHT_PX = 22;

function createTile(sceneId: string): Promise<Buffer> {
  const kilobytes = Math.round(getTotalImageBytes([sceneId]) / 1000);
  const label = `<svg xmlns="http://www.w3.org/2000/svg" width="${THUMBNAIL_WIDTH_PX}" height="${LABEL_HEIGHT_PX}">
      <text x="2" y="16" font-family="sans-serif" font-size="15">${sceneId} (${kilobytes} kB)</text>
    </svg>`;
  return sharp(getImagePath(sceneId))
    .resize(THUMBNAIL_WIDTH_PX)
    .extend({ bottom: LABEL_HEIGHT_PX, background: 'white' })
    .composite([{ input: Buffer.from(label), gravity: 'south' }])
    .png()
    .toBuffer();
}

/** Writes contact sheets with a labelled thumbnail of each rendered scene. */
export async function writeSceneSheets(sceneIds: string[], outputDirectory: string): Promise<void> {
  const tiles = await Promise.all(sceneIds.map(createTile));
  await writeContactSheets(tiles, SHEET_LAYOUT, path.join(outputDirectory, 'sheet'));
}
