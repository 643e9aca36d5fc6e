import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type OverlayOptions } from 'sharp';

import { getImagePath, getTotalImageBytes } from './assetFiles';

const COLUMN_COUNT = 4;
const IMAGES_PER_SHEET = 12;
const THUMBNAIL_WIDTH_PX = 360;
const THUMBNAIL_HEIGHT_PX = 300;
const LABEL_HEIGHT_PX = 22;
const CELL_WIDTH_PX = THUMBNAIL_WIDTH_PX + 4;
const CELL_HEIGHT_PX = THUMBNAIL_HEIGHT_PX + LABEL_HEIGHT_PX;

async function createCell(sceneId: string, index: number): Promise<OverlayOptions[]> {
  const left = (index % COLUMN_COUNT) * CELL_WIDTH_PX;
  const top = Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT_PX;
  const kilobytes = Math.round(getTotalImageBytes([sceneId]) / 1000);
  const label = `<svg xmlns="http://www.w3.org/2000/svg" width="${THUMBNAIL_WIDTH_PX}" height="${LABEL_HEIGHT_PX}">
      <text x="2" y="16" font-family="sans-serif" font-size="15">${sceneId} (${kilobytes} kB)</text>
    </svg>`;
  const thumbnail = await sharp(getImagePath(sceneId)).resize(THUMBNAIL_WIDTH_PX).png().toBuffer();

  return [
    { input: thumbnail, left, top },
    { input: Buffer.from(label), left, top: top + THUMBNAIL_HEIGHT_PX },
  ];
}

/** Writes labelled thumbnail grids of the rendered images as sheet-1.png, sheet-2.png and so on. */
export async function writeContactSheets(sceneIds: string[], outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (let offset = 0; offset < sceneIds.length; offset += IMAGES_PER_SHEET) {
    const cells = await Promise.all(sceneIds.slice(offset, offset + IMAGES_PER_SHEET).map(createCell));
    const width = COLUMN_COUNT * CELL_WIDTH_PX;
    const height = Math.ceil(cells.length / COLUMN_COUNT) * CELL_HEIGHT_PX;
    await sharp({ create: { width, height, channels: 3, background: 'white' } })
      .composite(cells.flat())
      .toFile(path.join(outputDirectory, `sheet-${offset / IMAGES_PER_SHEET + 1}.png`));
  }
}
