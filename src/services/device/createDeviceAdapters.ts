import { randomUUID } from 'expo-crypto';
import type { DeviceAdapters } from './DeviceAdapters';
import { expoFileStore } from './expoFileStore';
import { expoLocationProvider } from './expoLocationProvider';
import { expoPhotoProvider } from './expoPhotoProvider';
import { createNetworkMonitor } from './networkMonitor';
import { systemActions } from './systemActions';

export function createDeviceAdapters(): DeviceAdapters {
  return {
    createUuid: randomUUID,
    // File.downloadFileAsync exposes no response headers, and Retry-After is one.
    fetchUrl: (url, options) => fetch(url, options),
    fileStore: expoFileStore,
    location: expoLocationProvider,
    network: createNetworkMonitor(),
    photos: expoPhotoProvider,
    system: systemActions,
  };
}
