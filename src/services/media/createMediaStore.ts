import { CREATE_UPLOAD_URL, DELETE_UPLOAD } from '@fantail/domain';
import type { CoreServices } from '../createCoreServices';
import { NetworkError, RejectionError } from '../errors';

/** The server was reachable and signed an upload URL, but the transfer to the bucket failed. */
export class TransferError extends NetworkError {
  name = 'TransferError';
}

export interface MediaStore {
  /** Uploads the JPEG at the file store's `path`, unless the bucket already holds `key`. Makes one attempt. */
  upload(key: string, path: string): Promise<void>;
  urlFor(key: string): string;
  /** Deletes the user's upload, unless a document uses it. */
  delete(key: string): Promise<void>;
}

export function createMediaStore({ callFunction, config, device }: CoreServices): MediaStore {
  return {
    async upload(key, path) {
      const byteCount = await device.fileStore.getByteCount(path);
      if (!byteCount)
        throw new RejectionError('A photo is no longer on this phone. Remove it and try again.');
      const { upload } = await callFunction(CREATE_UPLOAD_URL, { key, byteCount });
      if (upload === null) return;
      try {
        await device.fileStore.uploadFile(path, {
          url: upload.url,
          headers: Object.fromEntries(upload.headers),
        });
      } catch (cause) {
        throw new TransferError(`Failed to upload ${byteCount} bytes under key "${key}"`, { cause });
      }
    },
    urlFor: (key) => `${config.mediaBaseUrl}/${key}`,
    async delete(key) {
      await callFunction(DELETE_UPLOAD, { key });
    },
  };
}
