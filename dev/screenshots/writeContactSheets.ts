import sharp from 'sharp';
import type { PhoneProfile } from './phoneProfiles';

const COLUMN_COUNT = 5;
const THEME_COUNT = 2;
const GAP = 12;

/** Writes PREFIX-N.png sheets with light screenshots above dark ones. `screenshotPaths` alternates the themes. */
export async function writeContactSheets(
  screenshotPaths: string[],
  { viewport }: PhoneProfile,
  outputPathPrefix: string,
): Promise<void> {
  const sheetSize = COLUMN_COUNT * THEME_COUNT;
  for (let startIndex = 0; startIndex < screenshotPaths.length; startIndex += sheetSize) {
    const sheetPaths = screenshotPaths.slice(startIndex, startIndex + sheetSize);
    const tiles = await Promise.all(
      sheetPaths.map(async (screenshotPath, index) => ({
        input: await sharp(screenshotPath)
          .resize({ ...viewport, fit: 'contain' })
          .toBuffer(),
        left: GAP + Math.floor(index / THEME_COUNT) * (viewport.width + GAP),
        top: GAP + (index % THEME_COUNT) * (viewport.height + GAP),
      })),
    );
    const width = GAP + Math.ceil(sheetPaths.length / THEME_COUNT) * (viewport.width + GAP);
    const height = GAP + THEME_COUNT * (viewport.height + GAP);
    await sharp({ create: { width, height, channels: 3, background: '#8d8a99' } })
      .composite(tiles)
      .toFile(`${outputPathPrefix}-${startIndex / sheetSize + 1}.png`);
  }
}
