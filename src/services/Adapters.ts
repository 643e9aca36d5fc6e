import type { AppConfig } from '../config/AppConfig';
import type { FirebaseClient } from '../config/firebaseClient';
import type { IdentityProviders } from './auth/IdentityProvider';
import type { CrashReporter } from './crashReporting/CrashReporter';
import type { DeviceAdapters } from './device/DeviceAdapters';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** The dependencies that an entry point passes in. */
export interface Adapters {
  config: AppConfig;
  crashReporter: CrashReporter;
  createFirebaseClient(): FirebaseClient;
  device: DeviceAdapters;
  identityProviders: IdentityProviders;
  storage: KeyValueStorage;
}
