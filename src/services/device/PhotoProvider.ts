/** A temporary file from the camera or the gallery. */
export interface SourcePhoto {
  uri: string;
  /** The size of a gallery photo. It is null for a camera photo, whose size the user cannot choose. */
  byteCount: number | null;
}

export interface PhotoProvider {
  /** Never shows a prompt. */
  hasCameraPermission(): Promise<boolean>;
  requestCameraPermission(): Promise<boolean>;
  /** Opens the system gallery for 1 to `maxCount` photos. Resolves with an empty array on cancel. */
  pickPhotos(maxCount: number): Promise<SourcePhoto[]>;
  /** Resolves with the selection that was not delivered because Android destroyed the activity. */
  getPendingPhotos(): Promise<SourcePhoto[]>;
  /** Resolves with an upright JPEG without metadata, scaled down to at most `maxEdgePx` on its long edge. */
  encodeJpeg(sourceUri: string, maxEdgePx: number): Promise<Uint8Array>;
  /** Deletes the app's temporary copy of a source photo, never the original in the gallery. */
  deleteSourcePhoto(sourceUri: string): Promise<void>;
}
