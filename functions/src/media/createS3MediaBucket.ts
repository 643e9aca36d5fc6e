import { AwsClient } from 'aws4fetch';
import { UPLOAD_HEADERS, UPLOAD_URL_TTL_SECONDS, type MediaBucket } from './MediaBucket';

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_RETRY_COUNT = 2;

interface S3Settings {
  /** The S3 API address of the bucket, path-style or virtual-hosted, without a trailing slash. */
  bucketUrl: string;
  /** The address at which anyone can read an object by its key, without a trailing slash. */
  publicBaseUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3MediaBucket({ bucketUrl, publicBaseUrl, ...credentials }: S3Settings): MediaBucket {
  const client = new AwsClient({ ...credentials, service: 's3', retries: MAX_RETRY_COUNT });

  /** Resolves with false when the status is 404. */
  async function sendRequest(key: string, request: RequestInit): Promise<boolean> {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await client.fetch(`${bucketUrl}/${key}`, { ...request, signal });
    await response.body?.cancel();
    if (response.ok || response.status === 404) return response.ok;
    throw new Error(`${request.method} of media object "${key}" failed with status ${response.status}`);
  }

  return {
    async signUpload(key, byteCount) {
      const { url } = await client.sign(`${bucketUrl}/${key}?X-Amz-Expires=${UPLOAD_URL_TTL_SECONDS}`, {
        method: 'PUT',
        headers: { ...UPLOAD_HEADERS, 'Content-Length': String(byteCount) },
        // Without allHeaders, aws4fetch omits Content-Type and Content-Length from the signature.
        aws: { signQuery: true, allHeaders: true },
      });
      return { url, headers: Object.entries(UPLOAD_HEADERS) };
    },
    getPublicUrl: (key) => `${publicBaseUrl}/${key}`,
    hasObject: (key) => sendRequest(key, { method: 'HEAD' }),
    async putObject(key, bytes, contentType) {
      const headers = { 'Content-Type': contentType };
      const isStored = await sendRequest(key, { method: 'PUT', headers, body: bytes });
      if (!isStored) throw new Error(`No bucket exists at bucketUrl "${bucketUrl}"`);
    },
    async deleteObject(key) {
      await sendRequest(key, { method: 'DELETE' });
    },
  };
}
