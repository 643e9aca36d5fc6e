import { expoPhotoProvider, renderJpeg } from '../../../src/services/device/expoPhotoProvider';
import type { PhotoProvider } from '../../../src/services/device/PhotoProvider';

/** The picker and the manipulator have browser implementations. The file system does not. */
export const previewPhotoProvider: PhotoProvider = {
  ...expoPhotoProvider,
  hasCameraPermission: async () => true,
  requestCameraPermission: async () => true,
  async encodeJpeg(sourceUri, maxEdgePx) {
    const response = await fetch(await renderJpeg(sourceUri, maxEdgePx));
    return new Uint8Array(await response.arrayBuffer());
  },
  deleteSourcePhoto: async (sourceUri) => URL.revokeObjectURL(sourceUri),
};
