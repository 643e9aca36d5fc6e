import { randomUUID } from 'node:crypto';
import path from 'node:path';
import sharp from 'sharp';
import { getDevOrigin } from '../environment';
import { createDevMediaBucket } from '../media/createDevMediaBucket';

export function getIllustrationPath(illustrationId: string): string {
  return path.join(__dirname, '../../src/assets/illustrations', `${illustrationId}.webp`);
}

/** Stores a bundled illustration on the media server as a JPEG, and resolves with its key. */
export async function storeSamplePhoto(illustrationId: string): Promise<string> {
  const key = `${randomUUID()}.jpg`;
  const bytes = await sharp(getIllustrationPath(illustrationId)).jpeg().toBuffer();
  const mediaBucket = createDevMediaBucket(getDevOrigin('media'));
  await mediaBucket.putObject(key, new Uint8Array(bytes), 'image/jpeg');
  return key;
}
