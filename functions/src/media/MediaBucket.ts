import type { SignedUpload } from '@fantail/domain';

export const UPLOAD_URL_TTL_SECONDS = 300;

/** `If-None-Match` makes the PUT conditional, so a signed URL cannot overwrite an object. */
export const UPLOAD_HEADERS = { 'Content-Type': 'image/jpeg', 'If-None-Match': '*' };

/** Object storage for photos. Objects are readable by key and the bucket cannot be listed. */
export interface MediaBucket {
  /** Returns a short-lived PUT request that can only create `key` as a JPEG of exactly `byteCount` bytes. */
  signUpload(key: string, byteCount: number): Promise<SignedUpload>;
  getPublicUrl(key: string): string;
  hasObject(key: string): Promise<boolean>;
  /** Stores an object from the server. It has no upload record, so no scheduled function removes it. */
  putObject(key: string, bytes: Uint8Array<ArrayBuffer>, contentType: string): Promise<void>;
  /** Also resolves when the object does not exist. */
  deleteObject(key: string): Promise<void>;
}
