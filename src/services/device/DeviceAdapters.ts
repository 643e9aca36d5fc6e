import type { FileStore } from './FileStore';
import type { NetworkMonitor } from './networkMonitor';
import type { SystemActions } from './systemActions';

export interface DeviceAdapters {
  /** Returns a random UUID from a cryptographic source. */
  createUuid(): string;
  fileStore: FileStore;
  network: NetworkMonitor;
  system: SystemActions;
}
