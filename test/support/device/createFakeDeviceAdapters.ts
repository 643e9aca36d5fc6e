import { randomUUID } from 'node:crypto';
import { createFakeLocationProvider } from '../../../dev/fakes/createFakeLocationProvider';
import { createInMemoryFileStore } from '../../../dev/fakes/createInMemoryFileStore';
import { createLoopbackFetch } from '../../../dev/fakes/createLoopbackFetch';
import { createFakeNetworkMonitor } from './createFakeNetworkMonitor';
import { createFakePhotoProvider } from './createFakePhotoProvider';

export function createFakeDeviceAdapters() {
  const network = createFakeNetworkMonitor();
  const fetchUrl = jest.fn(createLoopbackFetch(network.isConnected));
  return {
    createUuid: () => randomUUID(),
    /** Carries both photo downloads and `fileStore.uploadFile`. */
    fetchUrl,
    fileStore: createInMemoryFileStore(fetchUrl),
    location: { ...createFakeLocationProvider(), openServicesSettings: jest.fn(async () => undefined) },
    network,
    photos: createFakePhotoProvider(),
    system: {
      copyText: jest.fn(async (_text: string) => undefined),
      deleteSharedFile: jest.fn(),
      openUrl: jest.fn(async (_url: string) => undefined),
      openSettings: jest.fn(async () => undefined),
      playHaptic: jest.fn(async (_kind: string) => undefined),
      shareText: jest.fn(async (_message: string) => undefined),
      shareFile: jest.fn(async (_file: { uri: string; mimeType: string }) => undefined),
      shareTextFile: jest.fn(
        async (_file: { fileName: string; text: string; mimeType: string }) => undefined,
      ),
    },
  };
}
