import { randomUUID } from 'expo-crypto';
import type { DeviceAdapters } from '../../../src/services/device/DeviceAdapters';
import { systemActions } from '../../../src/services/device/systemActions';
import { createInMemoryFileStore } from '../../fakes/createInMemoryFileStore';
import { browserNetworkMonitor } from './browserNetworkMonitor';

export function createPreviewDeviceAdapters(): DeviceAdapters {
  return {
    createUuid: randomUUID,
    fileStore: createInMemoryFileStore(),
    network: browserNetworkMonitor,
    system: {
      ...systemActions,
      openSettings: async () => window.alert('A phone opens Settings here.'),
      playHaptic: async () => undefined,
      shareText: async (message) => window.alert(`A phone opens the share sheet with:\n\n${message}`),
    },
  };
}
