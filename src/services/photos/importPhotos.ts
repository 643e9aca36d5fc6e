import { MAX_PHOTO_BYTES } from '@fantail/domain';
import type { CoreServices } from '../createCoreServices';
import type { SourcePhoto } from '../device/PhotoProvider';
import { getErrorMessage, RejectionError } from '../errors';

const MAX_PHOTO_EDGE_PX = 2048;
const MAX_PHOTO_MEGABYTES = Math.floor(MAX_PHOTO_BYTES / 1_000_000);

export interface PhotoImport {
  paths: string[];
  /** One message for the user for each photo that was not stored. */
  errorMessages: string[];
}

type PhotoServices = Pick<CoreServices, 'device' | 'crashReporter'>;

async function importPhoto(
  { device }: PhotoServices,
  photo: SourcePhoto,
  directory: string,
): Promise<string> {
  if (photo.byteCount !== null && photo.byteCount > MAX_PHOTO_BYTES)
    throw new RejectionError(`That photo is larger than ${MAX_PHOTO_MEGABYTES} MB. Choose a smaller one.`);
  const bytes = await device.photos.encodeJpeg(photo.uri, MAX_PHOTO_EDGE_PX).catch(() => {
    throw new RejectionError('That photo couldn’t be opened. Choose another one.');
  });
  const path = `${directory}/${device.createUuid()}.jpg`;
  await device.fileStore.writeBytes(path, bytes);
  return path;
}

/** Stores each photo in `directory` as an upright JPEG without metadata. A failure affects only that photo. */
export async function importPhotos(
  services: PhotoServices,
  photos: SourcePhoto[],
  directory: string,
): Promise<PhotoImport> {
  const result: PhotoImport = { paths: [], errorMessages: [] };
  // Sequential, because each decoded photo occupies 50 MB of memory or more.
  for (const [index, photo] of photos.entries()) {
    try {
      result.paths.push(await importPhoto(services, photo, directory));
    } catch (error) {
      const prefix = photos.length > 1 ? `Photo ${index + 1}: ` : '';
      result.errorMessages.push(prefix + getErrorMessage(error));
    }
    await services.device.photos.deleteSourcePhoto(photo.uri).catch(services.crashReporter.recordError);
  }
  return result;
}
