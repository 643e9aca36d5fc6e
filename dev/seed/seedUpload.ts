import { randomUUID } from 'node:crypto';
import path from 'node:path';
import sharp from 'sharp';
import { DEV_PORTS, LOOPBACK_HOST } from '../environment';
import { createDevMediaBucket } from '../media/createDevMediaBucket';
import type { EmulatorAdmin } from './emulatorAdmin';

/** Stores a bundled illustration on the media server as an attached JPEG, and resolves with its key. */
export async function seedUpload(
  { firestore }: EmulatorAdmin,
  illustrationId: string,
  record: { ownerId: string; attachedTo: string },
): Promise<string> {
  const key = `${randomUUID()}.jpg`;
  const sourcePath = path.join(__dirname, '../../src/assets/illustrations', `${illustrationId}.webp`);
  const bytes = new Uint8Array(await sharp(sourcePath).jpeg().toBuffer());
  await createDevMediaBucket(`http://${LOOPBACK_HOST}:${DEV_PORTS.media}`).putObject(
    key,
    bytes,
    'image/jpeg',
  );
  await firestore.doc(`uploads/${key}`).set({ ...record, removableAt: null });
  return key;
}
