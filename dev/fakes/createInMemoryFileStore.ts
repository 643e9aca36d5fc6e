import type { FileStore } from '../../src/services/device/FileStore';

export function createInMemoryFileStore(): FileStore {
  const textsByPath = new Map<string, string>();
  return {
    readText: async (path) => textsByPath.get(path) ?? null,
    writeText: async (path, text) => void textsByPath.set(path, text),
  };
}
