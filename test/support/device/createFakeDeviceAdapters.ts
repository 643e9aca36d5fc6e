import { randomUUID } from 'node:crypto';
import { createInMemoryFileStore } from '../../../dev/fakes/createInMemoryFileStore';
import { createFakeNetworkMonitor } from './createFakeNetworkMonitor';

export function createFakeDeviceAdapters() {
  return {
    createUuid: () => randomUUID(),
    fileStore: createInMemoryFileStore(),
    network: createFakeNetworkMonitor(),
    system: {
      copyText: jest.fn(async (_text: string) => undefined),
      openUrl: jest.fn(async (_url: string) => undefined),
      openSettings: jest.fn(async () => undefined),
      playHaptic: jest.fn(async (_kind: string) => undefined),
      shareText: jest.fn(async (_message: string) => undefined),
    },
  };
}
