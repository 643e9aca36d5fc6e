import type { StoreApi } from 'zustand/vanilla';
import type { CoreServices } from '../createCoreServices';
import { createPhotoFetcher } from './createPhotoFetcher';
import { createPhotoRepository } from './createPhotoRepository';
import {
  findCachedPhoto,
  selectPackPhotos,
  selectViewedPhotos,
  type CachedPhoto,
  type PhotoIndex,
} from './photoIndex';
import { getPhotoId, getSizedPhotoUrl, type PhotoSize } from './photoUrls';

/** Remote photos as files. A viewed photo can be evicted; a photo that is pinned by a download cannot. */
export interface PhotoCache {
  store: StoreApi<{ index: PhotoIndex; isLoaded: boolean }>;
  loadIndex(): Promise<PhotoIndex>;
  /** Downloads the photo unless it is stored. Rejects with `NetworkError` or `StorageError`. */
  loadPhoto(url: string, size: PhotoSize, signal: AbortSignal): Promise<void>;
  /** Loads the photo at full size and pins it for the download `packId`. */
  pinPhoto(url: string, packId: string, signal: AbortSignal): Promise<void>;
  /** Unpins the photos of `packId` other than those at `keptUrls`. Their files remain as viewed photos. */
  unpinOtherPhotos(packId: string, keptUrls: string[]): Promise<void>;
  /** Deletes the photos of `packId` that no other download has pinned. */
  deletePackPhotos(packId: string): Promise<void>;
  deleteViewedPhotos(): Promise<void>;
  deletePhoto(id: string): Promise<void>;
  markPhotoUsed(id: string): void;
}

function removePin(photo: CachedPhoto, packId: string): CachedPhoto {
  return { ...photo, packIds: photo.packIds.filter((id) => id !== packId) };
}

function selectPhotosById(index: PhotoIndex, id: string): CachedPhoto[] {
  const photo = index.get(id);
  return photo ? [photo] : [];
}

export function createPhotoCache(core: CoreServices): PhotoCache {
  const { store, loadIndex, addPhoto, changePhotos, markPhotoUsed } = createPhotoRepository(core);
  const fetchPhoto = createPhotoFetcher(core);

  async function loadPhoto(url: string, size: PhotoSize, signal: AbortSignal): Promise<void> {
    if (findCachedPhoto(await loadIndex(), url, size)) return;
    await addPhoto(getPhotoId(url, size), await fetchPhoto(getSizedPhotoUrl(url, size), signal));
  }

  return {
    store,
    loadIndex,
    loadPhoto,
    markPhotoUsed,
    async pinPhoto(url, packId, signal) {
      const id = getPhotoId(url, 'full');
      if ((await loadIndex()).get(id)?.packIds.includes(packId)) return;
      await loadPhoto(url, 'full', signal);
      if (signal.aborted) return;
      await changePhotos((index) => ({
        updatedPhotos: selectPhotosById(index, id).map((photo) => ({
          ...photo,
          packIds: [...photo.packIds, packId],
        })),
      }));
    },
    unpinOtherPhotos(packId, keptUrls) {
      const keptIds = new Set(keptUrls.map((url) => getPhotoId(url, 'full')));
      return changePhotos((index) => ({
        updatedPhotos: selectPackPhotos(index, packId)
          .filter(({ id }) => !keptIds.has(id))
          .map((photo) => removePin(photo, packId)),
      }));
    },
    deletePackPhotos: (packId) =>
      changePhotos((index) => {
        const updatedPhotos = selectPackPhotos(index, packId).map((photo) => removePin(photo, packId));
        return { updatedPhotos, deletedPhotos: updatedPhotos.filter(({ packIds }) => packIds.length === 0) };
      }),
    deleteViewedPhotos: () => changePhotos((index) => ({ deletedPhotos: selectViewedPhotos(index) })),
    deletePhoto: (id) => changePhotos((index) => ({ deletedPhotos: selectPhotosById(index, id) })),
  };
}
