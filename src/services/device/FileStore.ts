export interface StoredFile {
  path: string;
  byteCount: number;
}

interface UploadTarget {
  url: string;
  headers: Record<string, string>;
}

/** Files in the document directory. Paths are relative, because the absolute path changes on an iOS update. */
export interface FileStore {
  /** Returns the absolute URI of `path`, for display or sharing. It must not be stored. */
  getUri(path: string): string;
  /** Resolves with null when the file does not exist. */
  getByteCount(path: string): Promise<number | null>;
  getFreeByteCount(): Promise<number>;
  /** Resolves with the files in `directory` and in its subdirectories. */
  listFiles(directory: string): Promise<StoredFile[]>;
  /** Resolves with null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Creates or replaces the file. Rejects with `StorageError`. */
  writeText(path: string, text: string): Promise<void>;
  /** Creates or replaces the file. Rejects with `StorageError`. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing when the directory does not exist. */
  deleteDirectory(directory: string): Promise<void>;
  /** Sends the file as the body of a PUT request. Rejects with `NetworkError` or `HttpStatusError`. */
  uploadFile(path: string, target: UploadTarget): Promise<void>;
}
