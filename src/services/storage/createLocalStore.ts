import type { Validator } from '@fantail/domain';
import type { CrashReporter } from '../crashReporting/CrashReporter';
import { StorageError } from '../errors';
import { createBoundedCache } from './createBoundedCache';
import type { KeyValueStorage } from './KeyValueStorage';
import { getUserKey, isCacheKey } from './storageKeys';
import { parseRecordValue, serializeRecord } from './storedRecord';

const QUARANTINE_KEY_PREFIX = 'quarantine/';

/** Versioned, validated values in the device's key-value storage. */
export interface LocalStore {
  /** Resolves with null for a missing value. A corrupt value is quarantined, reported and treated as missing. */
  readValue<Value>(key: string, schema: Validator<Value>): Promise<Value | null>;
  /** Rejects with `StorageError`. A failure under a cache key is only reported. */
  writeValue(key: string, value: unknown): Promise<void>;
  /** Stores values that are never evicted, in one storage call. Rejects with `StorageError`. */
  writeValues(entries: [key: string, value: unknown][]): Promise<void>;
  removeValue(key: string): Promise<void>;
  removeUserValues(uid: string): Promise<void>;
  listKeys(): Promise<string[]>;
}

export function createLocalStore(storage: KeyValueStorage, crashReporter: CrashReporter): LocalStore {
  const cache = createBoundedCache(storage);

  async function quarantineValue(key: string, text: string): Promise<void> {
    // The parse error is omitted from the report, because its message can quote the user's text.
    crashReporter.recordError(new TypeError(`The value stored under key "${key}" is corrupt`));
    if (!isCacheKey(key)) await storage.setItem(QUARANTINE_KEY_PREFIX + key, text);
    await storage.removeItem(key);
  }

  async function writeValues(entries: [string, unknown][]): Promise<void> {
    const records = entries.map(([key, value]): [string, string] => [key, serializeRecord(value)]);
    try {
      await storage.multiSet(records).catch(async () => {
        await cache.evictAll();
        await storage.multiSet(records);
      });
    } catch (cause) {
      throw new StorageError(`Failed to store ${records.length} value(s) after evicting the cache`, {
        cause,
      });
    }
  }

  return {
    async readValue(key, schema) {
      const text = await storage.getItem(key);
      if (text === null) return null;
      try {
        const value = parseRecordValue(text);
        return value === null ? null : schema.validateSync(value);
      } catch {
        await quarantineValue(key, text).catch(crashReporter.recordError);
        return null;
      }
    },
    writeValue(key, value) {
      if (!isCacheKey(key)) return writeValues([[key, value]]);
      return cache.setItem(key, serializeRecord(value)).catch(crashReporter.recordError);
    },
    writeValues,
    removeValue: (key) => storage.removeItem(key),
    async removeUserValues(uid) {
      const keys = (await storage.getAllKeys()).filter((key) => key.includes(getUserKey(uid, '')));
      if (keys.length > 0) await storage.multiRemove(keys);
    },
    listKeys: async () =>
      (await storage.getAllKeys()).filter((key) => !key.startsWith(QUARANTINE_KEY_PREFIX)),
  };
}
