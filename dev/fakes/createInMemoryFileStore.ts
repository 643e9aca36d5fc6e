import type { FileStore } from '../../src/services/device/FileStore';
import { HttpStatusError, runAbortableRequest } from '../../src/services/device/httpRequests';
import { StorageError } from '../../src/services/errors';
import { REQUEST_TIMEOUT_MS } from '../../src/services/network/runWithTimeout';
import type { LoopbackFetch } from './createLoopbackFetch';

interface InMemoryFileStore extends FileStore {
  bytesByPath: Map<string, Uint8Array<ArrayBuffer>>;
  /** A write fails when the files would exceed this size. */
  capacityBytes: number;
  documentDirectoryUri: string;
}

export function createInMemoryFileStore(fetchUrl: LoopbackFetch): InMemoryFileStore {
  const bytesByPath = new Map<string, Uint8Array<ArrayBuffer>>();

  const fileStore: InMemoryFileStore = {
    bytesByPath,
    capacityBytes: 8_000_000_000,
    documentDirectoryUri: 'file:///documents/',
    getUri: (path) => fileStore.documentDirectoryUri + path,
    getByteCount: async (path) => bytesByPath.get(path)?.length ?? null,
    getFreeByteCount: async () =>
      [...bytesByPath.values()].reduce(
        (byteCount, bytes) => byteCount - bytes.length,
        fileStore.capacityBytes,
      ),
    listFiles: async (directory) =>
      [...bytesByPath]
        .filter(([path]) => path.startsWith(`${directory}/`))
        .map(([path, bytes]) => ({ path, byteCount: bytes.length })),
    async readText(path) {
      const bytes = bytesByPath.get(path);
      return bytes ? new TextDecoder().decode(bytes) : null;
    },
    writeText: (path, text) => fileStore.writeBytes(path, new TextEncoder().encode(text)),
    async writeBytes(path, bytes) {
      if (bytes.length > (await fileStore.getFreeByteCount()))
        throw new StorageError(`No space for the ${bytes.length} bytes of "${path}"`);
      bytesByPath.set(path, new Uint8Array(bytes));
    },
    deleteFile: async (path) => void bytesByPath.delete(path),
    async deleteDirectory(directory) {
      const files = await fileStore.listFiles(directory);
      await Promise.all(files.map(({ path }) => fileStore.deleteFile(path)));
    },
    async uploadFile(path, { url, headers }) {
      const body = bytesByPath.get(path);
      if (!body) throw new Error(`The file "${path}" does not exist`);
      const response = await runAbortableRequest(
        (signal) => fetchUrl(url, { method: 'PUT', headers, body, signal }),
        { timeoutMs: REQUEST_TIMEOUT_MS },
      );
      if (!response.ok) throw new HttpStatusError(response.status);
    },
  };
  return fileStore;
}
