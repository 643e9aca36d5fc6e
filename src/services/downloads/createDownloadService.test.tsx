import { getPlace } from '../../../dev/seed/getPlace';
import { createTestPhone, type TestPhoneOptions } from '../../../test/support/createTestPhone';
import {
  createPhotoResponse,
  createWikimediaUrl,
  servePhotos,
  stallRequest,
} from '../../../test/support/device/servePhotos';
import { waitUntil } from '../../../test/support/waitUntil';
import { RESERVED_DISK_BYTES } from '../photoCache/createPhotoRepository';
import { getWeatherQuery } from '../weather/weatherQuery';
import { calculatePackProgress, createListPack, type DownloadPack } from './downloadPacks';

function createPlace(slug: string, photoNames: string[]) {
  return { ...getPlace(slug), photoUrls: photoNames.map((name) => createWikimediaUrl(name)) };
}

const FIORD = createPlace('milford-sound', ['Fiord', 'Falls', 'Peak']);
const COVE = createPlace('cathedral-cove', ['Arch', 'Sand']);
const REGION_PACK = { ...createListPack([FIORD, COVE]), id: 'region/Southland' };

async function createTestDownloads(options: TestPhoneOptions = { networkMode: 'unreachable' }) {
  const phone = await createTestPhone(options);
  return {
    phone,
    downloads: phone.services.downloads,
    createResponse: servePhotos(phone),
    getResult: (pack: DownloadPack = REGION_PACK) => ({
      ...phone.services.downloads.store.getState()[pack.id],
      ...calculatePackProgress(pack, phone.services.photoCache.store.getState().index),
    }),
  };
}

test('downloads the lead photos first', async () => {
  const { downloads, createResponse, getResult } = await createTestDownloads();

  await downloads.startDownload(REGION_PACK);

  expect(createResponse.mock.calls.map(([url]) => url.split('px-')[1])).toEqual([
    'Fiord.jpg',
    'Arch.jpg',
    'Falls.jpg',
    'Peak.jpg',
    'Sand.jpg',
  ]);
  expect(getResult()).toMatchObject({ status: 'complete', storedCount: 5, storedByteCount: 500_000 });
});

test('requests only the missing photos when a cancelled download resumes after a restart', async () => {
  const { phone, downloads, createResponse, getResult } = await createTestDownloads();
  createResponse.mockResolvedValueOnce(createPhotoResponse()).mockImplementationOnce(stallRequest);
  const download = downloads.startDownload(REGION_PACK);
  await waitUntil(() => expect(createResponse).toHaveBeenCalledTimes(2));
  downloads.cancelDownload(REGION_PACK.id);
  await download;
  await phone.restartServices();
  createResponse.mockClear();

  await phone.services.downloads.startDownload(REGION_PACK);

  expect(createResponse).toHaveBeenCalledTimes(4);
  expect(getResult()).toMatchObject({ status: 'complete', storedCount: 5 });
});

test('continues after a response with status 404', async () => {
  const { downloads, createResponse, getResult } = await createTestDownloads();
  createResponse.mockResolvedValueOnce(new Response(null, { status: 404 }));

  await downloads.startDownload(REGION_PACK);

  expect(getResult()).toMatchObject({ status: 'photosUnavailable', storedCount: 4 });
});

test('keeps the photos that arrived before the disk filled', async () => {
  const { phone, downloads, getResult } = await createTestDownloads();
  phone.device.fileStore.capacityBytes = RESERVED_DISK_BYTES + 250_000;

  await downloads.startDownload(REGION_PACK);

  expect(getResult()).toMatchObject({ status: 'storageFull', storedCount: 2 });
});

test('stops at a long rate limit', async () => {
  const { downloads, createResponse, getResult } = await createTestDownloads();
  createResponse.mockResolvedValueOnce(
    new Response(null, { status: 429, headers: { 'Retry-After': '600' } }),
  );

  await downloads.startDownload(REGION_PACK);

  expect(getResult().status).toBe('rateLimited');
  expect(createResponse).toHaveBeenCalledTimes(1);
});

test('stops after three consecutive failures', async () => {
  const { downloads, createResponse } = await createTestDownloads();
  createResponse.mockRejectedValue(new TypeError('Network request failed'));

  await downloads.startDownload(REGION_PACK);

  expect(createResponse).toHaveBeenCalledTimes(3);
});

test('resumes a failed download on reconnect', async () => {
  const { phone, downloads, createResponse, getResult } = await createTestDownloads();
  createResponse.mockRejectedValue(new TypeError('Network request failed'));
  await downloads.startDownload(REGION_PACK);
  servePhotos(phone);

  phone.setNetworkMode('offline');
  phone.setNetworkMode('unreachable');

  await waitUntil(() => expect(getResult()).toMatchObject({ status: 'complete', storedCount: 5 }));
});

test('keeps the photos of another download on delete', async () => {
  const { phone, downloads, getResult } = await createTestDownloads();
  const listPack = createListPack([COVE]);
  await Promise.all([downloads.startDownload(REGION_PACK), downloads.startDownload(listPack)]);

  await downloads.deleteDownload(REGION_PACK.id);

  expect(getResult(listPack).storedCount).toBe(2);
  expect(phone.device.fileStore.bytesByPath.size).toBe(2);
});

test('releases the photos of a place that has left the list', async () => {
  const { downloads, getResult } = await createTestDownloads();
  await downloads.startDownload(createListPack([FIORD, COVE]));
  const listPack = createListPack([COVE]);

  await downloads.startDownload(listPack);

  expect(getResult(listPack).storedByteCount).toBe(200_000);
});

test('stores the weather of the list for use after an offline restart', async () => {
  const { phone, downloads } = await createTestDownloads({ networkMode: 'online' });

  await downloads.startDownload(createListPack([COVE]));
  phone.setNetworkMode('offline');
  await phone.restartServices();

  const snapshot = await phone.services.queryStore.loadValue(getWeatherQuery(phone.services, COVE.id));
  expect(snapshot?.forecast).toHaveLength(3);
});

test('completes the photos of the list when the weather is unreachable', async () => {
  const { downloads, getResult } = await createTestDownloads();
  const listPack = createListPack([COVE]);

  await downloads.startDownload(listPack);

  expect(getResult(listPack)).toMatchObject({ status: 'complete', storedCount: 2, forecastCount: 0 });
});
