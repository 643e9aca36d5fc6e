import { randomUUID } from 'expo-crypto';
import type { DeviceAdapters } from './DeviceAdapters';
import { expoFileStore } from './expoFileStore';
import { createNetworkMonitor } from './networkMonitor';
import { systemActions } from './systemActions';

export function createDeviceAdapters(): DeviceAdapters {
  return {
    createUuid: randomUUID,
    fileStore: expoFileStore,
    network: createNetworkMonitor(),
    system: systemActions,
  };
}
