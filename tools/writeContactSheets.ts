import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const GAP_PX = 12;
const GAP_COLOR = '#8d8a99';

interface SheetLayout {
  columnCount: number;
  rowCount: number;
}

/** Joins images of equal size into a grid, row by row. */
export function joinImages(images: Buffer[], columnCount: number): Sharp {
  // sharp joins two or more images.
  if (images.length === 1) return sharp(images[0]);
  const across = Math.min(columnCount, images.length);
  return sharp(images, { join: { across, shim: GAP_PX, background: GAP_COLOR } });
}

/** Writes `tiles` to PREFIX-1.png, PREFIX-2.png and so on. */
export async function writeContactSheets(
  tiles: Buffer[],
  { columnCount, rowCount }: SheetLayout,
  outputPathPrefix: string,
): Promise<void> {
  await mkdir(path.dirname(outputPathPrefix), { recursive: true });
  const tilesPerSheet = columnCount * rowCount;
  for (let sheetIndex = 0; sheetIndex * tilesPerSheet < tiles.length; sheetIndex++) {
    const sheetTiles = tiles.slice(sheetIndex * tilesPerSheet, (sheetIndex + 1) * tilesPerSheet);
    await joinImages(sheetTiles, columnCount).toFile(`${outputPathPrefix}-${sheetIndex + 1}.png`);
  }
}
