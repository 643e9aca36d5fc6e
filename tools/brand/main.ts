import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { drawFantail } from './drawFantail';

interface BrandImage {
  fileName: string;
  sizePx: number;
  /** Width of the fantail as a fraction of the image width. */
  markFraction: number;
  isOpaque?: boolean;
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../src/assets/brand');
const MARK_BOUNDS = { centerX: 473, centerY: 528, width: 920 };
const BACKGROUND = `<linearGradient id="background" x2="1" y2="1">
    <stop stop-color="#d03f74"/><stop offset="1" stop-color="#a82a66"/>
  </linearGradient>
  <rect width="1000" height="1000" fill="url(#background)"/>`;

const BRAND_IMAGES: BrandImage[] = [
  { fileName: 'icon.png', sizePx: 1024, markFraction: 0.72, isOpaque: true },
  // Android's safe zone is a centred circle whose diameter is 66/108 of the image width.
  { fileName: 'adaptive-icon.png', sizePx: 1024, markFraction: 0.5 },
  // Android 12 and later mask the splash icon to a circle whose diameter is 2/3 of the image width.
  { fileName: 'splash-icon.png', sizePx: 768, markFraction: 0.6 },
  { fileName: 'mark.png', sizePx: 192, markFraction: 1 },
];

async function writeBrandImage({ fileName, sizePx, markFraction, isOpaque }: BrandImage): Promise<void> {
  const scale = (markFraction * 1000) / MARK_BOUNDS.width;
  const transform = `translate(500 500) scale(${scale}) translate(${-MARK_BOUNDS.centerX} ${-MARK_BOUNDS.centerY})`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1000 1000" width="${sizePx}" height="${sizePx}">
      ${isOpaque ? BACKGROUND : ''}<g transform="${transform}">${drawFantail()}</g>
    </svg>`;
  const image = sharp(Buffer.from(svg));

  // The App Store rejects an icon that has an alpha channel.
  if (isOpaque) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

async function main(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all(BRAND_IMAGES.map(writeBrandImage));
}

void main();
