import { createDevAppConfig } from '../../../dev/createDevAppConfig';
import { createFakeDeviceAdapters } from '../../../test/support/device/createFakeDeviceAdapters';
import {
  createPhotoResponse,
  createWikimediaUrl,
  servePhotos,
  stallRequest,
} from '../../../test/support/device/servePhotos';
import { NetworkError } from '../errors';
import { createPhotoFetcher, PhotoUnavailableError, RateLimitError } from './createPhotoFetcher';

beforeEach(() =>
  jest.useFakeTimers({ now: new Date('2027-01-09T00:00:00Z'), doNotFake: ['nextTick', 'queueMicrotask'] }),
);
afterEach(() => jest.useRealTimers());

function createTestFetcher() {
  const device = createFakeDeviceAdapters();
  const config = {
    ...createDevAppConfig('127.0.0.1'),
    appVersion: '1.2.3',
    contactEmail: 'team@fantail.example',
  };
  const fetchUrl = createPhotoFetcher({ config, device, connectivity: { assertOnline: jest.fn() } });
  return {
    createResponse: servePhotos({ device }),
    /** Resolves with the bytes or with the error. */
    fetchPhoto: (name: string, signal = new AbortController().signal) =>
      fetchUrl(createWikimediaUrl(name), signal).catch((error: unknown) => error),
  };
}

function createRateLimitResponse(retryAfter: string) {
  return new Response(null, { status: 429, headers: { 'Retry-After': retryAfter } });
}

test('identifies the app and a contact in the User-Agent', async () => {
  const { createResponse, fetchPhoto } = createTestFetcher();

  await fetchPhoto('Bay');

  expect(createResponse.mock.lastCall?.[1].headers).toEqual({
    'User-Agent': 'Fantail/1.2.3 (New Zealand travel guide app; team@fantail.example)',
  });
});

test('sends Wikimedia at most two requests at a time', async () => {
  const { createResponse, fetchPhoto } = createTestFetcher();
  createResponse.mockImplementation(stallRequest);

  ['Bay', 'Lake', 'Peak'].forEach((name) => fetchPhoto(name));
  await jest.advanceTimersByTimeAsync(1000);

  expect(createResponse).toHaveBeenCalledTimes(2);
});

test.each([
  ['20', 20_000],
  ['Sat, 09 Jan 2027 00:00:05 GMT', 5000],
  ['', 10_000],
])('delays every request to the host for Retry-After "%s"', async (retryAfter, expectedDelayMs) => {
  const { createResponse, fetchPhoto } = createTestFetcher();
  createResponse.mockResolvedValueOnce(createRateLimitResponse(retryAfter));
  const refusedRequest = fetchPhoto('Bay');
  await jest.advanceTimersByTimeAsync(0);
  void fetchPhoto('Lake');

  await jest.advanceTimersByTimeAsync(expectedDelayMs - 1);
  expect(createResponse).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);

  expect(createResponse).toHaveBeenCalledTimes(3);
  expect(await refusedRequest).toHaveLength(100_000);
});

test('fails without a request during a long rate limit', async () => {
  const { createResponse, fetchPhoto } = createTestFetcher();
  createResponse.mockResolvedValueOnce(createRateLimitResponse('600'));
  await fetchPhoto('Bay');

  expect(await fetchPhoto('Lake')).toBeInstanceOf(RateLimitError);
  expect(createResponse).toHaveBeenCalledTimes(1);
});

test('stops after three refused attempts', async () => {
  const { createResponse, fetchPhoto } = createTestFetcher();
  createResponse.mockResolvedValue(createRateLimitResponse('0'));

  expect(await fetchPhoto('Bay')).toBeInstanceOf(RateLimitError);
  expect(createResponse).toHaveBeenCalledTimes(3);
});

test.each([
  ['status 404', new Response('Not found', { status: 404, headers: { 'Content-Type': 'image/png' } })],
  ['a web page', new Response('<html>', { headers: { 'Content-Type': 'text/html' } })],
  ['an empty body', createPhotoResponse(0)],
  ['11 MB', new Response('a', { headers: { 'Content-Type': 'image/jpeg', 'Content-Length': '11000000' } })],
])('treats a response with %s as an unavailable photo', async (_description, response) => {
  const { createResponse, fetchPhoto } = createTestFetcher();
  createResponse.mockResolvedValue(response);

  expect(await fetchPhoto('Bay')).toBeInstanceOf(PhotoUnavailableError);
});

test('aborts a stalled request after 45 seconds', async () => {
  const { createResponse, fetchPhoto } = createTestFetcher();
  createResponse.mockImplementation(stallRequest);

  const request = fetchPhoto('Bay');
  await jest.advanceTimersByTimeAsync(45_000);

  expect(await request).toBeInstanceOf(NetworkError);
});

test('never sends a request that was aborted in the queue', async () => {
  const { createResponse, fetchPhoto } = createTestFetcher();
  const controller = new AbortController();

  const request = fetchPhoto('Bay', controller.signal);
  controller.abort();

  expect(await request).toBeInstanceOf(NetworkError);
  expect(createResponse).not.toHaveBeenCalled();
});

test('rejects a body that is shorter than its Content-Length', async () => {
  const { createResponse, fetchPhoto } = createTestFetcher();
  const headers = { 'Content-Type': 'image/jpeg', 'Content-Length': '100000' };
  createResponse.mockResolvedValue(new Response(new Uint8Array(40_000), { headers }));

  expect(await fetchPhoto('Bay')).toHaveProperty('name', 'NetworkError');
});

test('rejects a body that an abort has ended', async () => {
  const { createResponse, fetchPhoto } = createTestFetcher();
  const controller = new AbortController();
  createResponse.mockImplementation(async () => {
    controller.abort();
    return createPhotoResponse();
  });

  expect(await fetchPhoto('Bay', controller.signal)).toHaveProperty('name', 'NetworkError');
});

describe('without Content-Length', () => {
  const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xda, 0, 2, 1, 2, 0xff, 0xd9);

  function fetchBody(bytes: Uint8Array, contentType = 'image/jpeg') {
    const { createResponse, fetchPhoto } = createTestFetcher();
    createResponse.mockResolvedValue(new Response(bytes, { headers: { 'Content-Type': contentType } }));
    return fetchPhoto('Bay');
  }

  test('accepts a complete photo', async () => {
    expect(await fetchBody(JPEG_BYTES)).toHaveLength(10);
  });

  test('rejects a photo that a lost connection has truncated', async () => {
    expect(await fetchBody(JPEG_BYTES.slice(0, 8))).toHaveProperty('name', 'NetworkError');
  });

  test('treats a format whose end cannot be verified as unavailable', async () => {
    expect(await fetchBody(new Uint8Array(100), 'image/avif')).toBeInstanceOf(PhotoUnavailableError);
  });

  test('treats a photo of 11 MB as unavailable', async () => {
    expect(await fetchBody(Buffer.concat([JPEG_BYTES], 11_000_000))).toBeInstanceOf(PhotoUnavailableError);
  });
});
