export interface SignedUpload {
  url: string;
  headers: Record<string, string>;
}

/** Object storage for photos. Objects are readable by key and the bucket cannot be listed. */
export interface MediaBucket {
  signUpload(key: string, byteCount: number): Promise<SignedUpload>;
  getPublicUrl(key: string): string;
  deleteObject(key: string): Promise<void>;
}
