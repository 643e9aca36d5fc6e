import { randomUUID } from 'node:crypto';
import type { SourcePhoto } from '../../../src/services/device/PhotoProvider';

const JPEG_START_BYTES = [0xff, 0xd8, 0xff, 0xe0];
const JPEG_END_BYTES = [0xff, 0xd9];

export function createSourcePhoto({ byteCount = 2_000_000, isCorrupt = false } = {}): SourcePhoto {
  return { uri: `file:///cache/${randomUUID()}.${isCorrupt ? 'corrupt' : 'heic'}`, byteCount };
}

/** By default the gallery returns one photo. The encoded bytes differ for each source URI. */
export function createFakePhotoProvider() {
  return {
    hasCameraPermission: jest.fn(async () => true),
    requestCameraPermission: jest.fn(async () => true),
    pickPhotos: jest.fn(async (_maxCount: number) => [createSourcePhoto()]),
    getPendingPhotos: jest.fn(async (): Promise<SourcePhoto[]> => []),
    encodeJpeg: jest.fn(async (sourceUri: string, _maxEdgePx: number) => {
      if (sourceUri.endsWith('.corrupt')) throw new Error(`Could not decode "${sourceUri}"`);
      return Uint8Array.from([...JPEG_START_BYTES, ...Buffer.from(sourceUri), ...JPEG_END_BYTES]);
    }),
    deleteSourcePhoto: jest.fn(async (_sourceUri: string) => undefined),
  };
}
