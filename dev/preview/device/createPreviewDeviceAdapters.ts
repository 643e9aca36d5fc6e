import { randomUUID } from 'expo-crypto';
import type { DeviceAdapters } from '../../../src/services/device/DeviceAdapters';
import { systemActions } from '../../../src/services/device/systemActions';
import { createLoopbackFetch } from '../../fakes/createLoopbackFetch';
import { browserNetworkMonitor } from './browserNetworkMonitor';
import { createPreviewFileStore } from './createPreviewFileStore';
import { createPreviewLocationProvider } from './createPreviewLocationProvider';
import { previewPhotoProvider } from './previewPhotoProvider';

/** Stands in for the share sheet with a browser download. */
async function downloadUri(uri: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export async function createPreviewDeviceAdapters(): Promise<DeviceAdapters> {
  const fetchUrl = createLoopbackFetch(() => navigator.onLine);
  const fileStore = await createPreviewFileStore(fetchUrl);
  return {
    createUuid: randomUUID,
    // A User-Agent header would require a CORS preflight.
    fetchUrl: (url, { signal }) => fetchUrl(url, { signal }),
    fileStore,
    location: createPreviewLocationProvider(),
    network: browserNetworkMonitor,
    photos: previewPhotoProvider,
    system: {
      ...systemActions,
      openSettings: async () => window.alert('A phone opens Settings here.'),
      playHaptic: async () => undefined,
      shareText: async (message) => window.alert(`A phone opens the share sheet with:\n\n${message}`),
      shareFile: ({ uri }) => downloadUri(uri, 'fantail'),
      shareTextFile: ({ fileName, text, mimeType }) =>
        downloadUri(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName),
      deleteSharedFile: () => undefined,
    },
  };
}
