import { Camera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import type { PhotoProvider, SourcePhoto } from './PhotoProvider';

const JPEG_QUALITY = 0.8;

function convertPickerResult({ assets }: ImagePickerResult): SourcePhoto[] {
  return (assets ?? []).map(({ uri, fileSize }) => ({ uri, byteCount: fileSize ?? new File(uri).size }));
}

/**
 * Resolves with the URI of a temporary JPEG. The manipulator applies the EXIF orientation on load and encodes
 * only pixels, so a small photo is also re-encoded, to drop its GPS tags.
 */
export async function renderJpeg(sourceUri: string, maxEdgePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Full-size bitmaps are released at once, because the garbage collector does not see their size.
  const nativeObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxEdgePx) {
      context.resize(image.width >= image.height ? { width: maxEdgePx } : { height: maxEdgePx });
      image = await context.renderAsync();
      nativeObjects.push(image);
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export const expoPhotoProvider: PhotoProvider = {
  hasCameraPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  async pickPhotos(maxCount) {
    // The picker treats a selectionLimit of 0 as unlimited.
    if (maxCount < 1) return [];
    return convertPickerResult(
      await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: maxCount > 1,
        orderedSelection: true,
        selectionLimit: maxCount,
      }),
    );
  },
  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? convertPickerResult(result) : [];
  },
  async encodeJpeg(sourceUri, maxEdgePx) {
    const jpegFile = new File(await renderJpeg(sourceUri, maxEdgePx));
    return jpegFile.bytes().finally(() => jpegFile.delete());
  },
  async deleteSourcePhoto(sourceUri) {
    if (!sourceUri.startsWith(Paths.cache.uri)) return;
    const file = new File(sourceUri);
    if (file.exists) file.delete();
  },
};
