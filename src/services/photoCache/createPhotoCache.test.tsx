import { createTestPhone } from '../../../test/support/createTestPhone';
import { createWikimediaUrl, servePhotos } from '../../../test/support/device/servePhotos';
import { waitUntil } from '../../../test/support/waitUntil';
import { StorageError } from '../errors';
import { RESERVED_DISK_BYTES } from './createPhotoRepository';
import { findCachedPhoto } from './photoIndex';
import { getPhotoId } from './photoUrls';

const { signal } = new AbortController();
const BAY_URL = createWikimediaUrl('Bay');
const LAKE_URL = createWikimediaUrl('Lake');
const PEAK_URL = createWikimediaUrl('Peak');

/** The disk has space for two photos. */
async function createTestCache() {
  const phone = await createTestPhone({ networkMode: 'unreachable' });
  const { photoCache } = phone.services;
  phone.device.fileStore.capacityBytes = RESERVED_DISK_BYTES + 200_000;
  return {
    phone,
    photoCache,
    createResponse: servePhotos(phone),
    getStoredUrls: () =>
      [BAY_URL, LAKE_URL, PEAK_URL].filter((url) =>
        findCachedPhoto(photoCache.store.getState().index, url, 'full'),
      ),
  };
}

test('requests no card when the full-size file is stored', async () => {
  const { photoCache, createResponse } = await createTestCache();
  await photoCache.loadPhoto(BAY_URL, 'full', signal);

  await photoCache.loadPhoto(BAY_URL, 'card', signal);

  expect(createResponse).toHaveBeenCalledTimes(1);
});

test('evicts the least recently viewed photo when the disk is full', async () => {
  const { phone, photoCache, getStoredUrls } = await createTestCache();
  await photoCache.loadPhoto(BAY_URL, 'full', signal);
  await photoCache.loadPhoto(LAKE_URL, 'full', signal);
  photoCache.markPhotoUsed(getPhotoId(BAY_URL, 'full'));

  await photoCache.loadPhoto(PEAK_URL, 'full', signal);

  expect(getStoredUrls()).toEqual([BAY_URL, PEAK_URL]);
  expect(phone.device.fileStore.bytesByPath.size).toBe(2);
});

test('never evicts a downloaded photo', async () => {
  const { photoCache, getStoredUrls } = await createTestCache();
  await photoCache.pinPhoto(BAY_URL, 'list', signal);
  await photoCache.pinPhoto(LAKE_URL, 'list', signal);

  await expect(photoCache.loadPhoto(PEAK_URL, 'full', signal)).rejects.toThrow(StorageError);

  expect(getStoredUrls()).toEqual([BAY_URL, LAKE_URL]);
});

test('deletes a file whose write was not recorded before the app was killed', async () => {
  const { phone, photoCache } = await createTestCache();
  const { fileStore } = phone.device;
  const { writeBytes } = fileStore;
  fileStore.writeBytes = (path, bytes) => writeBytes(path, bytes).then(() => new Promise(() => undefined));
  void photoCache.loadPhoto(BAY_URL, 'full', signal);
  await waitUntil(() => expect(fileStore.bytesByPath.size).toBe(1));

  await phone.restartServices();

  expect((await phone.services.photoCache.loadIndex()).size).toBe(0);
  expect(fileStore.bytesByPath.size).toBe(0);
});

test('deletes the files when their index is corrupt', async () => {
  const { phone, photoCache } = await createTestCache();
  await photoCache.loadPhoto(BAY_URL, 'full', signal);
  phone.storage.values.set('device/photoIndex', '{');

  await phone.restartServices();
  await phone.services.photoCache.loadIndex();

  expect(phone.device.fileStore.bytesByPath.size).toBe(0);
});
