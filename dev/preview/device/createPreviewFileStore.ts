import type { FileStore } from '../../../src/services/device/FileStore';
import { createInMemoryFileStore } from '../../fakes/createInMemoryFileStore';
import type { LoopbackFetch } from '../../fakes/createLoopbackFetch';

const CACHE_NAME = 'fantail-files';

/** An in-memory file store that is mirrored to the browser's Cache Storage, so that it survives a reload. */
export async function createPreviewFileStore(fetchUrl: LoopbackFetch): Promise<FileStore> {
  const memoryStore = createInMemoryFileStore(fetchUrl);
  const objectUrls = new WeakMap<Uint8Array, string>();
  const cache = await caches.open(CACHE_NAME);

  for (const request of await cache.keys()) {
    const buffer = await (await cache.match(request))?.arrayBuffer();
    const path = decodeURI(new URL(request.url).pathname.slice(1));
    if (buffer) memoryStore.bytesByPath.set(path, new Uint8Array(buffer));
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await memoryStore.writeBytes(path, bytes);
    await cache.put(`/${path}`, new Response(new Uint8Array(bytes)));
  }

  async function deleteFile(path: string): Promise<void> {
    await memoryStore.deleteFile(path);
    await cache.delete(`/${path}`);
  }

  return {
    ...memoryStore,
    getUri(path) {
      const bytes = memoryStore.bytesByPath.get(path) ?? new Uint8Array();
      const objectUrl = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes]));
      objectUrls.set(bytes, objectUrl);
      return objectUrl;
    },
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    writeBytes,
    deleteFile,
    async deleteDirectory(directory) {
      await Promise.all((await memoryStore.listFiles(directory)).map(({ path }) => deleteFile(path)));
    },
  };
}
