import type { PendingPhoto } from '@fantail/domain';
import type { DeviceAdapters } from '../device/DeviceAdapters';
import { RejectionError } from '../errors';
import { TransferError, type MediaStore } from './createMediaStore';

const RETRY_DELAYS_MS = [500, 1000, 2000];

/** Assigns the photo at `path` its random key. Keep the result, so that every attempt uses the same key. */
export function createPendingPhoto(device: Pick<DeviceAdapters, 'createUuid'>, path: string): PendingPhoto {
  return { path, key: `${device.createUuid()}.jpg` };
}

/**
 * Uploads those of `photos` that the bucket lacks, and rejects with `RejectionError` after a photo's third retry.
 * A disconnect or an unreachable server rejects with a network error instead, and so uses no retries.
 */
export async function uploadPhotos(
  mediaStore: MediaStore,
  photos: PendingPhoto[],
  assertActive?: () => void,
): Promise<void> {
  async function uploadPhoto(photo: PendingPhoto, retryIndex: number): Promise<void> {
    try {
      return await mediaStore.upload(photo.key, photo.path, assertActive);
    } catch (error) {
      if (!(error instanceof TransferError)) throw error;
    }
    const delayMs = RETRY_DELAYS_MS[retryIndex];
    if (delayMs === undefined)
      throw new RejectionError('A photo didn’t upload. Try again with a better signal.');
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return uploadPhoto(photo, retryIndex + 1);
  }

  for (const photo of photos) await uploadPhoto(photo, 0);
}
