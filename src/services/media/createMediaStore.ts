import { CREATE_UPLOAD_URL, DELETE_UPLOAD, type SignedUpload } from '@fantail/domain';
import pLimit from 'p-limit';
import type { CoreServices } from '../createCoreServices';
import { NetworkError, RejectionError } from '../errors';

/** The server was reachable and signed an upload URL, but the transfer to the bucket failed. */
export class TransferError extends NetworkError {
  name = 'TransferError';
}

export interface MediaStore {
  /**
   * Uploads the JPEG at the file store's `path`, unless the bucket already holds `key`. Makes one attempt, after
   * every earlier upload has ended. `assertActive` can throw to cancel the upload after that wait.
   */
  upload(key: string, path: string, assertActive?: () => void): Promise<void>;
  urlFor(key: string): string;
  /** Deletes the user's upload, unless a document uses it. */
  delete(key: string): Promise<void>;
}

export function createMediaStore({ callFunction, config, connectivity, device }: CoreServices): MediaStore {
  // Concurrent transfers share the bandwidth, so on a slow connection all of them would time out.
  const runSerially = pLimit(1);

  async function transferFile(path: string, { url, headers }: SignedUpload): Promise<void> {
    // A transfer that a disconnect interrupts can fail after the reconnect, when `isOnline` is true again.
    let isInterrupted = false;
    const unsubscribe = connectivity.store.subscribe(() => {
      isInterrupted = true;
    });
    try {
      await device.fileStore.uploadFile(path, { url, headers: Object.fromEntries(headers) });
    } catch (cause) {
      if (isInterrupted) throw new NetworkError('The device disconnected during the upload', { cause });
      throw new TransferError('The transfer to the bucket failed', { cause });
    } finally {
      unsubscribe();
    }
  }

  async function uploadFile(key: string, path: string, assertActive?: () => void): Promise<void> {
    const byteCount = await device.fileStore.getByteCount(path);
    assertActive?.();
    if (!byteCount) throw new RejectionError('A photo is no longer on this phone. Remove it and try again.');
    const { upload } = await callFunction(CREATE_UPLOAD_URL, { key, byteCount });
    if (upload !== null) await transferFile(path, upload);
  }

  return {
    upload: (key, path, assertActive) => runSerially(uploadFile, key, path, assertActive),
    urlFor: (key) => `${config.mediaBaseUrl}/${key}`,
    async delete(key) {
      await callFunction(DELETE_UPLOAD, { key });
    },
  };
}
