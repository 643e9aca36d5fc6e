import pLimit from 'p-limit';
import type { KeyValueStorage } from './KeyValueStorage';
import { isCacheKey } from './storageKeys';
import { readRecordTimeMs } from './storedRecord';

// Android limits AsyncStorage to 6 MB, which caches share with the write queue and the session.
const MAX_CACHE_BYTES = 1_500_000;
const MAX_CACHE_VALUE_BYTES = 500_000;

export interface BoundedCache {
  setItem(key: string, text: string): Promise<void>;
  evictAll(): Promise<void>;
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Keeps the values under cache keys within `MAX_CACHE_BYTES` by evicting the least recently written. */
export function createBoundedCache(storage: KeyValueStorage): BoundedCache {
  const runSerially = pLimit(1);
  let byteCountsByKey: Map<string, number> | undefined;

  async function listCacheKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter(isCacheKey);
  }

  async function measureStoredValues(): Promise<Map<string, number>> {
    const records = (await storage.multiGet(await listCacheKeys())).map(([key, text]) => ({
      key,
      text: text ?? '',
    }));
    records.sort((first, second) => readRecordTimeMs(first.text) - readRecordTimeMs(second.text));
    return new Map(records.map(({ key, text }) => [key, countBytes(text)]));
  }

  async function setItem(key: string, text: string): Promise<void> {
    const byteCounts = (byteCountsByKey ??= await measureStoredValues());
    const byteCount = countBytes(text);
    byteCounts.delete(key);
    if (byteCount > MAX_CACHE_VALUE_BYTES) return storage.removeItem(key);

    let totalByteCount = [...byteCounts.values()].reduce((sum, count) => sum + count, byteCount);
    for (const [oldestKey, oldestByteCount] of byteCounts) {
      if (totalByteCount <= MAX_CACHE_BYTES) break;
      await storage.removeItem(oldestKey);
      byteCounts.delete(oldestKey);
      totalByteCount -= oldestByteCount;
    }
    byteCounts.set(key, byteCount);
    await storage.setItem(key, text);
  }

  async function evictAll(): Promise<void> {
    byteCountsByKey = undefined;
    const keys = await listCacheKeys();
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  return { setItem: (key, text) => runSerially(setItem, key, text), evictAll: () => runSerially(evictAll) };
}
