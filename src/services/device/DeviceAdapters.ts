import type { FileStore } from './FileStore';
import type { UrlFetcher } from './httpRequests';
import type { LocationProvider } from './LocationProvider';
import type { NetworkMonitor } from './networkMonitor';
import type { PhotoProvider } from './PhotoProvider';
import type { SystemActions } from './systemActions';

export interface DeviceAdapters {
  /** Returns a random UUID from a cryptographic source. */
  createUuid(): string;
  fetchUrl: UrlFetcher;
  fileStore: FileStore;
  location: LocationProvider;
  network: NetworkMonitor;
  photos: PhotoProvider;
  system: SystemActions;
}
