import { MAX_PHOTO_BYTES } from '@fantail/domain';
import pLimit, { type Limit } from 'p-limit';
import type { AppConfig } from '../../config/AppConfig';
import type { CoreServices } from '../createCoreServices';
import { HttpStatusError, runAbortableRequest, type HttpResponse } from '../device/httpRequests';
import { NetworkError } from '../errors';
import { isCompleteImage, VERIFIABLE_CONTENT_TYPE_PATTERN } from './isCompleteImage';
import { isWikimediaUrl } from './photoUrls';

/** The limit in Wikimedia's robot policy. */
const WIKIMEDIA_CONCURRENCY = 2;
const DEFAULT_CONCURRENCY = 4;
const PHOTO_TIMEOUT_MS = 45_000;
const MAX_ATTEMPT_COUNT = 3;
const DEFAULT_RETRY_DELAY_MS = 10_000;
/** A request fails at once instead of waiting longer than this for a rate limit to end. */
const MAX_RETRY_DELAY_MS = 30_000;

/** The host answered, but has no displayable photo at the URL. */
export class PhotoUnavailableError extends NetworkError {
  name = 'PhotoUnavailableError';
}

export class RateLimitError extends NetworkError {
  name = 'RateLimitError';
}

interface HostQueue {
  runLimited: Limit;
  retryTimeMs: number;
}

interface FetcherServices extends Pick<CoreServices, 'config' | 'device'> {
  connectivity: Pick<CoreServices['connectivity'], 'assertOnline'>;
}

type PhotoFetcher = (url: string, signal: AbortSignal) => Promise<Uint8Array>;

/** Wikimedia refuses a request whose User-Agent does not identify the app and a contact. */
export function getPhotoRequestHeaders({ appVersion, contactEmail }: AppConfig): Record<string, string> {
  return { 'User-Agent': `Fantail/${appVersion} (New Zealand travel guide app; ${contactEmail})` };
}

/** Returns null unless the host asks for a delay. Retry-After holds either seconds or an HTTP date. */
function getRetryTimeMs({ status, headers }: HttpResponse): number | null {
  const retryAfter = headers.get('Retry-After') ?? '';
  if (status !== 429 && !(status === 503 && retryAfter)) return null;
  if (/^\d+$/.test(retryAfter)) return Date.now() + Number(retryAfter) * 1000;
  return Date.parse(retryAfter) || Date.now() + DEFAULT_RETRY_DELAY_MS;
}

function isPhotoResponse({ ok, headers }: HttpResponse): boolean {
  const contentType = headers.get('Content-Type') ?? '';
  const contentLength = headers.get('Content-Length');
  if (contentLength === null) return ok && VERIFIABLE_CONTENT_TYPE_PATTERN.test(contentType);
  return ok && contentType.startsWith('image/') && Number(contentLength) <= MAX_PHOTO_BYTES;
}

/** On Android, `arrayBuffer` resolves with the bytes received so far after an abort or a lost connection. */
async function readCompleteBody(response: HttpResponse, signal: AbortSignal): Promise<Uint8Array> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const contentLength = response.headers.get('Content-Length');
  const isComplete = contentLength === null ? isCompleteImage(bytes) : bytes.length >= Number(contentLength);
  if (signal.aborted || !isComplete)
    throw new NetworkError(`The response body was truncated after ${bytes.length} bytes`);
  return bytes;
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

async function waitForRetryTime(queue: HostQueue, signal: AbortSignal): Promise<void> {
  while (!signal.aborted && queue.retryTimeMs > Date.now()) {
    const delayMs = queue.retryTimeMs - Date.now();
    if (delayMs > MAX_RETRY_DELAY_MS)
      throw new RateLimitError(`The host accepts no request for ${delayMs} ms`);
    await waitForDelay(delayMs, signal);
  }
}

/** The returned function rejects with `NetworkError` or one of its subclasses. */
export function createPhotoFetcher({ config, connectivity, device }: FetcherServices): PhotoFetcher {
  const queuesByHost = new Map<string, HostQueue>();

  function getHostQueue(url: string): HostQueue {
    const [host, concurrency] = isWikimediaUrl(url)
      ? ['wikimedia.org', WIKIMEDIA_CONCURRENCY]
      : [url.split('/')[2] ?? '', DEFAULT_CONCURRENCY];
    const queue = queuesByHost.get(host) ?? { runLimited: pLimit(concurrency), retryTimeMs: 0 };
    queuesByHost.set(host, queue);
    return queue;
  }

  async function sendRequest(
    url: string,
    signal: AbortSignal,
  ): Promise<{ response: HttpResponse; bytes: Uint8Array }> {
    const response = await device.fetchUrl(url, { headers: getPhotoRequestHeaders(config), signal });
    const bytes = isPhotoResponse(response) ? await readCompleteBody(response, signal) : new Uint8Array();
    return { response, bytes };
  }

  async function fetchWithRetries(url: string, queue: HostQueue, signal: AbortSignal): Promise<Uint8Array> {
    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
      await waitForRetryTime(queue, signal);
      if (signal.aborted) throw new NetworkError('The request was aborted before it was sent');
      connectivity.assertOnline();
      const { response, bytes } = await runAbortableRequest(
        (requestSignal) => sendRequest(url, requestSignal),
        {
          timeoutMs: PHOTO_TIMEOUT_MS,
          signal,
        },
      );
      if (bytes.length > 0 && bytes.length <= MAX_PHOTO_BYTES) return bytes;

      const retryTimeMs = getRetryTimeMs(response);
      if (retryTimeMs !== null) queue.retryTimeMs = Math.max(queue.retryTimeMs, retryTimeMs);
      else if (response.status >= 500) throw new HttpStatusError(response.status);
      else throw new PhotoUnavailableError(`The response with status ${response.status} holds no photo`);
    }
    throw new RateLimitError(`The host refused ${MAX_ATTEMPT_COUNT} attempts`);
  }

  return function fetchPhoto(url, signal) {
    const queue = getHostQueue(url);
    return queue.runLimited(fetchWithRetries, url, queue, signal);
  };
}
