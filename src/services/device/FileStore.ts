/** Files in the document directory. Paths are relative, because the absolute path changes on an iOS update. */
export interface FileStore {
  /** Resolves with null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
}
