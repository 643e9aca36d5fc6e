import sharp from 'sharp';
import { isCompleteImage } from './isCompleteImage';

async function encodeImage(format, options = {}) {
  const image = sharp('src/assets/brand/icon.png').resize(48).toFormat(format, options);
  return new Uint8Array(await image.toBuffer());
}

function findCompleteByteCounts(bytes) {
  return [...bytes.keys(), bytes.length].filter((byteCount) => isCompleteImage(bytes.slice(0, byteCount)));
}

test.each([
  ['jpeg', {}],
  ['jpeg', { progressive: true }],
  ['png', {}],
  ['webp', {}],
])('accepts a %s file with the options %j only at its full length', async (format, options) => {
  const bytes = await encodeImage(format, options);

  expect(findCompleteByteCounts(bytes)).toEqual([bytes.length]);
});

test('ignores the end marker of an EXIF thumbnail', async () => {
  const thumbnailSegment = [0xff, 0xe1, 0, 8, 0xff, 0xd8, 0xff, 0xda, 0xff, 0xd9];
  const bytes = Uint8Array.of(0xff, 0xd8, ...thumbnailSegment, ...(await encodeImage('jpeg')).slice(2));

  expect(findCompleteByteCounts(bytes)).toEqual([bytes.length]);
});

test('accepts a JPEG file with data after its end marker', async () => {
  expect(isCompleteImage(Uint8Array.of(...(await encodeImage('jpeg')), 1, 2, 3))).toBe(true);
});
