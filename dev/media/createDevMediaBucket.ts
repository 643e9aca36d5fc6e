import {
  UPLOAD_HEADERS,
  UPLOAD_URL_TTL_SECONDS,
  type MediaBucket,
} from '../../functions/src/media/MediaBucket';
import { SERVER_AUTHORIZATION } from './serverAuthorization';

/** Returns a bucket that is backed by the in-memory media server at `baseUrl`. */
export function createDevMediaBucket(baseUrl: string): MediaBucket {
  function getPublicUrl(key: string): string {
    return `${baseUrl}/${key}`;
  }

  /** Resolves with false when the status is 404. */
  async function sendRequest(key: string, request: RequestInit): Promise<boolean> {
    const headers = { ...request.headers, Authorization: SERVER_AUTHORIZATION };
    const { ok, status } = await fetch(getPublicUrl(key), { ...request, headers });
    if (ok || status === 404) return ok;
    throw new Error(`The media server answered ${request.method} "${key}" with status ${status}`);
  }

  return {
    async signUpload(key, byteCount) {
      const expiresAtMs = Date.now() + UPLOAD_URL_TTL_SECONDS * 1000;
      return {
        url: `${getPublicUrl(key)}?byteCount=${byteCount}&expiresAtMs=${expiresAtMs}`,
        headers: Object.entries(UPLOAD_HEADERS),
      };
    },
    getPublicUrl,
    hasObject: (key) => sendRequest(key, { method: 'HEAD' }),
    async putObject(key, body, contentType) {
      await sendRequest(key, { method: 'PUT', body, headers: { 'Content-Type': contentType } });
    },
    async deleteObject(key) {
      await sendRequest(key, { method: 'DELETE' });
    },
  };
}
