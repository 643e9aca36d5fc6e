import sharp from 'sharp';
import { joinImages, writeContactSheets } from '../../tools/writeContactSheets';
import type { Capture } from './createPreviewDriver';
import type { PhoneProfile } from './phoneProfiles';

const SHEET_LAYOUT = { columnCount: 5, rowCount: 1 };

async function createTile({ lightPath, darkPath }: Capture, { viewport }: PhoneProfile): Promise<Buffer> {
  const images = await Promise.all(
    [lightPath, darkPath].map((imagePath) =>
      sharp(imagePath)
        .resize({ ...viewport, fit: 'contain' })
        .toBuffer(),
    ),
  );
  return joinImages(images, 1).png().toBuffer();
}

/** Writes contact sheets that show each capture's light screenshot above its dark one. */
export async function writeScenarioSheets(
  captures: Capture[],
  profile: PhoneProfile,
  outputPathPrefix: string,
): Promise<void> {
  const tiles = await Promise.all(captures.map((capture) => createTile(capture, profile)));
  await writeContactSheets(tiles, SHEET_LAYOUT, outputPathPrefix);
}
