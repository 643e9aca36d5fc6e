import type { SignedUpload } from '@fantail/domain';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { FunctionContext } from '../../functions/src/common/FunctionContext';
import { createUploadUrl } from '../../functions/src/media/createUploadUrl';

export const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0xff, 0xd9);

export function createMediaKey() {
  return `${randomUUID()}.jpg`;
}

export function sendUpload({ url, headers }: SignedUpload, body = PHOTO_BYTES) {
  return fetch(url, { method: 'PUT', headers, body });
}

export async function downloadBytes(url: string) {
  return new Uint8Array(await (await fetch(url)).arrayBuffer());
}

/** Uploads a photo as `uid` and returns its key. The upload is not attached. */
export async function createTestUpload(context: FunctionContext, uid: string) {
  const key = createMediaKey();
  const data = { key, byteCount: PHOTO_BYTES.length };
  const { upload } = await createUploadUrl(context, { data, caller: { uid, role: 'traveller' } });
  assert(upload);
  assert.equal((await sendUpload(upload)).status, 200);
  return key;
}
