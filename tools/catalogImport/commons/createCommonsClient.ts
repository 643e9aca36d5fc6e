import { setTimeout } from 'node:timers/promises';
import { MAX_PHOTO_BYTES } from '@fantail/domain';
import { COMMONS_MEDIA_ORIGINS } from './commonsUrls';
import { parseImageInfo, type CommonsLookup } from './parseImageInfo';

/** One of the fixed thumbnail widths that Commons serves. */
const THUMBNAIL_WIDTH_PX = 1280;
/** Keeps the API under its limit of 200 requests a minute. */
const API_REQUEST_DELAY_MS = 350;
/** The media limit of 25 Mbit/s. */
const MAX_BYTES_PER_MS = 3125;
const REQUEST_TIMEOUT_MS = 60_000;
const DEFAULT_RETRY_DELAY_MS = 5000;
const MAX_RETRY_COUNT = 3;
const IMAGE_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

interface CommonsSettings {
  apiUrl: string;
  /** Wikimedia requires contact details in the User-Agent header. */
  contactEmail: string;
  waitForDelay?: (delayMs: number) => Promise<unknown>;
}

/** Wikimedia allows one API request at a time, so callers await each call before the next. */
export interface CommonsClient {
  fetchImageInfo(fileName: string): Promise<CommonsLookup>;
  downloadImage(imageUrl: string): Promise<{ bytes: Uint8Array<ArrayBuffer>; contentType: string }>;
}

/** `Retry-After` is a number of seconds or an HTTP date. */
function getRetryDelayMs({ headers }: Response): number {
  const retryAfter = headers.get('Retry-After') ?? '';
  const delayMs = /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - Date.now();
  return delayMs > 0 ? delayMs : DEFAULT_RETRY_DELAY_MS;
}

export function createCommonsClient({
  apiUrl,
  contactEmail,
  waitForDelay = setTimeout,
}: CommonsSettings): CommonsClient {
  const allowedOrigins = [new URL(apiUrl).origin, ...COMMONS_MEDIA_ORIGINS];

  async function sendRequest(url: string, retryCount = 0): Promise<Response> {
    const response = await fetch(url, {
      headers: { 'User-Agent': `FantailCatalogImport/1.0 (${contactEmail})` },
      redirect: 'error',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) return response;
    await response.body?.cancel();
    if (response.status === 429 || response.status >= 500) {
      // The delay also applies after the last attempt, because a request for the next file follows.
      await waitForDelay(getRetryDelayMs(response));
      if (retryCount < MAX_RETRY_COUNT) return sendRequest(url, retryCount + 1);
    }
    throw new Error(`GET ${url} returned status ${response.status}`);
  }

  return {
    async fetchImageInfo(fileName) {
      const parameters = new URLSearchParams({
        action: 'query',
        format: 'json',
        prop: 'imageinfo',
        iiprop: 'url|extmetadata',
        iiurlwidth: String(THUMBNAIL_WIDTH_PX),
        redirects: '1',
        titles: `File:${fileName}`,
      });
      await waitForDelay(API_REQUEST_DELAY_MS);
      const response = await sendRequest(`${apiUrl}?${parameters}`);
      return parseImageInfo(await response.json());
    },

    async downloadImage(imageUrl) {
      const { origin } = new URL(imageUrl);
      if (!allowedOrigins.includes(origin)) throw new Error(`thumburl has the unexpected origin ${origin}`);
      const response = await sendRequest(imageUrl);
      const bytes = new Uint8Array(await response.arrayBuffer());
      await waitForDelay(Math.ceil(bytes.length / MAX_BYTES_PER_MS));

      const contentType = response.headers.get('Content-Type') ?? '';
      if (!IMAGE_CONTENT_TYPES.includes(contentType))
        throw new Error(`Content-Type must be a supported image type, received "${contentType}"`);
      if (bytes.length === 0 || bytes.length > MAX_PHOTO_BYTES)
        throw new RangeError(`The image must have 1 to ${MAX_PHOTO_BYTES} bytes, received ${bytes.length}`);
      return { bytes, contentType };
    },
  };
}
