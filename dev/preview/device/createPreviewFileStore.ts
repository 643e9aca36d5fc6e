import type { FileStore } from '../../../src/services/device/FileStore';
import { createInMemoryFileStore } from '../../fakes/createInMemoryFileStore';
import type { LoopbackFetch } from '../../fakes/createLoopbackFetch';

const CACHE_NAME = 'fantail-files';

export interface PreviewFileStore extends FileStore {
  /** Resolves when the files of the previous page load are in memory. `getUri` is valid from then on. */
  restoration: Promise<void>;
}

/** An in-memory file store that is mirrored to the browser's Cache Storage, so that it survives a reload. */
export function createPreviewFileStore(fetchUrl: LoopbackFetch): PreviewFileStore {
  const memoryStore = createInMemoryFileStore(fetchUrl);
  const objectUrls = new WeakMap<Uint8Array, string>();
  const restoration = restoreFiles();

  async function restoreFiles(): Promise<void> {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      const buffer = await (await cache.match(request))?.arrayBuffer();
      const path = decodeURI(new URL(request.url).pathname.slice(1));
      if (buffer) memoryStore.bytesByPath.set(path, new Uint8Array(buffer));
    }
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await restoration;
    await memoryStore.writeBytes(path, bytes);
    await (await caches.open(CACHE_NAME)).put(`/${path}`, new Response(new Uint8Array(bytes)));
  }

  async function deleteFile(path: string): Promise<void> {
    await restoration;
    await memoryStore.deleteFile(path);
    await (await caches.open(CACHE_NAME)).delete(`/${path}`);
  }

  return {
    restoration,
    getUri(path) {
      const bytes = memoryStore.bytesByPath.get(path) ?? new Uint8Array();
      const objectUrl = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes]));
      objectUrls.set(bytes, objectUrl);
      return objectUrl;
    },
    getByteCount: (path) => restoration.then(() => memoryStore.getByteCount(path)),
    getFreeByteCount: memoryStore.getFreeByteCount,
    listFiles: (directory) => restoration.then(() => memoryStore.listFiles(directory)),
    readText: (path) => restoration.then(() => memoryStore.readText(path)),
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    writeBytes,
    deleteFile,
    async deleteDirectory(directory) {
      await restoration;
      await Promise.all((await memoryStore.listFiles(directory)).map(({ path }) => deleteFile(path)));
    },
    uploadFile: (path, target) => restoration.then(() => memoryStore.uploadFile(path, target)),
  };
}
