import { mixed } from 'yup';
import { getPhotoId, type PhotoSize } from './photoUrls';

export const MAX_VIEWED_PHOTO_BYTES = 100_000_000;
const MAX_VIEWED_PHOTO_COUNT = 1000;
export const PHOTO_CACHE_DIRECTORY = 'photoCache';

export interface CachedPhoto {
  id: string;
  /** Zero while the file is being written. */
  byteCount: number;
  /** The downloads that include the photo. With none it is a viewed photo, which can be evicted. */
  packIds: string[];
}

/** Maps ids to photos, least recently used first. */
export type PhotoIndex = ReadonlyMap<string, CachedPhoto>;

function isCachedPhotoArray(value: unknown): value is CachedPhoto[] {
  return (
    Array.isArray(value) &&
    value.every(
      (photo) =>
        typeof photo?.id === 'string' && typeof photo.byteCount === 'number' && Array.isArray(photo.packIds),
    )
  );
}

/** A type guard, because an object schema for each of a thousand entries would delay the first photos. */
export const cachedPhotosSchema = mixed(isCachedPhotoArray).required();

/** The image decoders detect the format from the content, so one extension serves every format. */
export function getCachedPhotoPath(id: string): string {
  return `${PHOTO_CACHE_DIRECTORY}/${id}.jpg`;
}

/** Returns the stored file for `size`. A full-size file also serves a card. */
export function findCachedPhoto(index: PhotoIndex, url: string, size: PhotoSize): CachedPhoto | undefined {
  return index.get(getPhotoId(url, size)) ?? index.get(getPhotoId(url, 'full'));
}

export function selectViewedPhotos(index: PhotoIndex): CachedPhoto[] {
  return [...index.values()].filter(({ packIds }) => packIds.length === 0);
}

export function selectPackPhotos(index: PhotoIndex, packId: string): CachedPhoto[] {
  return [...index.values()].filter(({ packIds }) => packIds.includes(packId));
}

export function sumByteCounts(photos: Iterable<CachedPhoto>): number {
  return [...photos].reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/** Returns the oldest viewed photos whose removal restores the limits and frees at least `minByteCount`. */
export function selectEvictedPhotos(index: PhotoIndex, minByteCount = 0): CachedPhoto[] {
  const viewedPhotos = selectViewedPhotos(index);
  const excessCount = viewedPhotos.length - MAX_VIEWED_PHOTO_COUNT;
  let excessByteCount = Math.max(minByteCount, sumByteCounts(viewedPhotos) - MAX_VIEWED_PHOTO_BYTES);
  const evictedPhotos: CachedPhoto[] = [];
  for (const photo of viewedPhotos) {
    if (excessByteCount <= 0 && evictedPhotos.length >= excessCount) break;
    evictedPhotos.push(photo);
    excessByteCount -= photo.byteCount;
  }
  return evictedPhotos;
}
