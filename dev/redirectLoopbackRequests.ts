import type { DeviceAdapters } from '../src/services/device/DeviceAdapters';
import { LOOPBACK_HOST } from './environment';

/** Sends the photo downloads and uploads that the server addresses to its loopback interface to `host`. */
export function redirectLoopbackRequests(device: DeviceAdapters, host: string): DeviceAdapters {
  const redirectUrl = (url: string) => url.replace(`http://${LOOPBACK_HOST}:`, `http://${host}:`);
  return {
    ...device,
    fetchUrl: (url, options) => device.fetchUrl(redirectUrl(url), options),
    fileStore: {
      ...device.fileStore,
      uploadFile: (path, target) =>
        device.fileStore.uploadFile(path, { ...target, url: redirectUrl(target.url) }),
    },
  };
}
