import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { CrashReporter } from '../crashReporting/CrashReporter';
import type { KeyValueStorage } from '../storage/KeyValueStorage';

/**
 * At launch Firebase Auth tests its storage with a write, and ignores the stored user when that write fails.
 * A failed write is therefore only reported, so that a full disk does not sign the user out.
 */
export function createAuthPersistence(storage: KeyValueStorage, crashReporter: CrashReporter): Persistence {
  return getReactNativePersistence({
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value).catch(crashReporter.recordError),
    removeItem: (key) => storage.removeItem(key),
  });
}
