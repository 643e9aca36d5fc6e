import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreServices } from '../createCoreServices';
import { StorageError } from '../errors';
import { getDeviceKey } from '../storage/storageKeys';
import {
  cachedPhotosSchema,
  getCachedPhotoPath,
  PHOTO_CACHE_DIRECTORY,
  selectEvictedPhotos,
  sumByteCounts,
  type CachedPhoto,
  type PhotoIndex,
} from './photoIndex';

const INDEX_KEY = getDeviceKey('photoIndex');
/** Left free for the write queue, the car spot and the user's own photos. */
export const RESERVED_DISK_BYTES = 50_000_000;

interface IndexChange {
  /** Moved to the most recently used end of the index. */
  updatedPhotos?: CachedPhoto[];
  deletedPhotos?: CachedPhoto[];
}

interface PhotoRepository {
  store: StoreApi<{ index: PhotoIndex; isLoaded: boolean }>;
  loadIndex(): Promise<PhotoIndex>;
  /** Rejects with `StorageError` when the disk is too full. */
  addPhoto(id: string, bytes: Uint8Array): Promise<void>;
  changePhotos(getChange: (index: PhotoIndex) => IndexChange): Promise<void>;
  /** Postpones the photo's eviction. The new order is stored with the next change. */
  markPhotoUsed(id: string): void;
}

/** Keeps the photo files and their stored index consistent, wherever the process is killed. */
export function createPhotoRepository({
  device: { fileStore },
  localStore,
}: Pick<CoreServices, 'device' | 'localStore'>): PhotoRepository {
  const store = createStore<{ index: PhotoIndex; isLoaded: boolean }>(() => ({
    index: new Map(),
    isLoaded: false,
  }));
  const runSerially = pLimit(1);
  const usedIds = new Set<string>();

  function deleteFiles(photos: CachedPhoto[]): Promise<unknown> {
    return Promise.all(photos.map(({ id }) => fileStore.deleteFile(getCachedPhotoPath(id))));
  }

  async function readIndex(): Promise<PhotoIndex> {
    if (store.getState().isLoaded) return store.getState().index;
    const photos = (await localStore.readValue(INDEX_KEY, cachedPhotosSchema)) ?? [];
    // A lost index would otherwise leave files that nothing evicts.
    if (photos.length === 0) await fileStore.deleteDirectory(PHOTO_CACHE_DIRECTORY);
    await deleteFiles(photos.filter(({ byteCount }) => byteCount === 0));
    const index = new Map(photos.filter(({ byteCount }) => byteCount > 0).map((photo) => [photo.id, photo]));
    store.setState({ index, isLoaded: true });
    return index;
  }

  function copyIndexInUsageOrder(updatedPhotos: CachedPhoto[] = []): Map<string, CachedPhoto> {
    const index = new Map(store.getState().index);
    const usedPhotos = [...usedIds].flatMap((id) => index.get(id) ?? []);
    for (const photo of [...usedPhotos, ...updatedPhotos]) {
      index.delete(photo.id);
      index.set(photo.id, photo);
    }
    return index;
  }

  async function applyChange({ updatedPhotos = [], deletedPhotos = [] }: IndexChange): Promise<void> {
    const index = copyIndexInUsageOrder(updatedPhotos);
    usedIds.clear();
    deletedPhotos.forEach(({ id }) => index.delete(id));
    const evictedPhotos = selectEvictedPhotos(index);
    evictedPhotos.forEach(({ id }) => index.delete(id));

    store.setState({ index });
    await deleteFiles([...deletedPhotos, ...evictedPhotos]);
    await localStore.writeValue(INDEX_KEY, [...index.values()]);
  }

  async function reserveDiskSpace(byteCount: number): Promise<void> {
    const missingByteCount = RESERVED_DISK_BYTES + byteCount - (await fileStore.getFreeByteCount());
    if (missingByteCount <= 0) return;
    const deletedPhotos = selectEvictedPhotos(copyIndexInUsageOrder(), missingByteCount);
    if (sumByteCounts(deletedPhotos) < missingByteCount)
      throw new StorageError(`Storing the photo requires ${missingByteCount} more free bytes`);
    await applyChange({ deletedPhotos });
  }

  async function addPhoto(id: string, bytes: Uint8Array): Promise<void> {
    if ((await readIndex()).has(id)) return;
    await reserveDiskSpace(bytes.length);
    const pendingPhoto = { id, byteCount: 0, packIds: [] };
    await localStore.writeValue(INDEX_KEY, [...store.getState().index.values(), pendingPhoto]);
    await fileStore.writeBytes(getCachedPhotoPath(id), bytes);
    await applyChange({ updatedPhotos: [{ ...pendingPhoto, byteCount: bytes.length }] });
  }

  return {
    store,
    loadIndex: () => runSerially(readIndex),
    addPhoto: (id, bytes) => runSerially(addPhoto, id, bytes),
    changePhotos: (getChange) => runSerially(async () => applyChange(getChange(await readIndex()))),
    markPhotoUsed(id) {
      usedIds.delete(id);
      usedIds.add(id);
    },
  };
}
