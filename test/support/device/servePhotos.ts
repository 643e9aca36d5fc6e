import { createLoopbackFetch } from '../../../dev/fakes/createLoopbackFetch';
import type { TestPhone } from '../createTestPhone';

export function createWikimediaUrl(name: string, widthPx = 960) {
  return `https://upload.wikimedia.org/wikipedia/commons/thumb/a/ab/${name}.jpg/${widthPx}px-${name}.jpg`;
}

export function createPhotoResponse(byteCount = 100_000) {
  const headers = { 'Content-Type': 'image/jpeg', 'Content-Length': String(byteCount) };
  return new Response(new Uint8Array(byteCount), { headers });
}

/** Answers the phone's HTTPS requests in process. Returns the mock that creates each response. */
export function servePhotos({ device }: Pick<TestPhone, 'device'>) {
  const createResponse = jest.fn(async (_url: string, _options: RequestInit) => createPhotoResponse());
  const fetchLoopbackUrl = createLoopbackFetch(device.network.isConnected);
  device.fetchUrl.mockImplementation((url, options) =>
    url.startsWith('https:') && device.network.isConnected()
      ? createResponse(url, options)
      : fetchLoopbackUrl(url, options),
  );
  return createResponse;
}

/** A request that ends only when it is aborted. */
export function stallRequest(_url: string, { signal }: RequestInit) {
  return new Promise<Response>((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}
