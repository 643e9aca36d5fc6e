/** The content types of the formats that `isCompleteImage` recognizes. */
export const VERIFIABLE_CONTENT_TYPE_PATTERN = /^image\/(jpe?g|png|webp)\b/;

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_IMAGE = 0xd8;
const JPEG_END_OF_IMAGE = 0xd9;
const JPEG_START_OF_SCAN = 0xda;
const RIFF_HEADER_BYTES = 8;

function readAscii(bytes: Uint8Array, startIndex: number, endIndex: number): string {
  return String.fromCharCode(...bytes.subarray(startIndex, endIndex));
}

function readBigEndianInteger(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

function isCompleteJpeg(bytes: Uint8Array): boolean {
  if (bytes[0] !== JPEG_MARKER_PREFIX || bytes[1] !== JPEG_START_OF_IMAGE) return false;
  // The segments before the scan are skipped, because an EXIF thumbnail has its own end marker.
  let scanIndex = 2;
  while (scanIndex < bytes.length && bytes[scanIndex + 1] !== JPEG_START_OF_SCAN)
    scanIndex += 2 + readBigEndianInteger(bytes.subarray(scanIndex + 2, scanIndex + 4));
  // Some cameras append data after the end marker.
  for (let index = bytes.length - 2; index > scanIndex; index--)
    if (bytes[index] === JPEG_MARKER_PREFIX && bytes[index + 1] === JPEG_END_OF_IMAGE) return true;
  return false;
}

function isCompletePng(bytes: Uint8Array): boolean {
  return readAscii(bytes, -8, -4) === 'IEND';
}

function isCompleteWebp(bytes: Uint8Array): boolean {
  const byteCount = RIFF_HEADER_BYTES + readBigEndianInteger(bytes.slice(4, RIFF_HEADER_BYTES).reverse());
  return readAscii(bytes, 0, 4) === 'RIFF' && bytes.length >= byteCount;
}

/** Returns whether `bytes` is a JPEG, PNG or WebP file that is not truncated. */
export function isCompleteImage(bytes: Uint8Array): boolean {
  return isCompleteJpeg(bytes) || isCompletePng(bytes) || isCompleteWebp(bytes);
}
