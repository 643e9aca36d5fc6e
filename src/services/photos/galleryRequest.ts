import { array, number, object, string, type InferType } from 'yup';
import type { CoreServices } from '../createCoreServices';
import type { SourcePhoto } from '../device/PhotoProvider';
import type { StoredQuery } from '../queries/StoredQuery';
import { getDeviceKey } from '../storage/storageKeys';

const galleryRequestSchema = object({
  /** Identifies the form that opened the gallery. */
  directory: string().required(),
  navigationStateJson: string().required(),
  recoveredPhotos: array(
    object({ uri: string().required(), byteCount: number().defined().nullable() }),
  ).required(),
});

type GalleryRequest = InferType<typeof galleryRequestSchema>;
type GalleryServices = Pick<CoreServices, 'device' | 'queryStore'>;

/** Stored while the gallery is open, because Android can destroy the app's activity during that time. */
export const GALLERY_REQUEST_QUERY: StoredQuery<GalleryRequest> = {
  key: getDeviceKey('galleryRequest'),
  schema: galleryRequestSchema,
};

export async function pickGalleryPhotos(
  { device, queryStore }: GalleryServices,
  request: Omit<GalleryRequest, 'recoveredPhotos'>,
  maxCount: number,
): Promise<SourcePhoto[]> {
  await queryStore.saveValue(GALLERY_REQUEST_QUERY, { ...request, recoveredPhotos: [] });
  return device.photos.pickPhotos(maxCount).finally(() => queryStore.saveValue(GALLERY_REQUEST_QUERY, null));
}

/** Adds an undelivered selection to its stored request. Resolves with null when there is no such selection. */
export async function recoverGalleryRequest({
  device,
  queryStore,
}: GalleryServices): Promise<GalleryRequest | null> {
  const request = await queryStore.loadValue(GALLERY_REQUEST_QUERY);
  if (!request) return null;
  const recoveredPhotos = await device.photos.getPendingPhotos();
  const recoveredRequest = recoveredPhotos.length > 0 ? { ...request, recoveredPhotos } : null;
  await queryStore.saveValue(GALLERY_REQUEST_QUERY, recoveredRequest);
  return recoveredRequest;
}
