import { MAX_PHOTO_BYTES } from '@fantail/domain';
import type { MediaBucket } from '../../functions/src/media/MediaBucket';
import { createMediaKey, downloadBytes, PHOTO_BYTES, sendUpload } from './uploads';

export function defineBucketContractTests(bucket: MediaBucket) {
  let key: string;
  beforeEach(() => {
    key = createMediaKey();
  });
  afterEach(() => bucket.deleteObject(key));

  function signUpload() {
    return bucket.signUpload(key, PHOTO_BYTES.length);
  }

  test('serves an uploaded photo to anyone who has its key', async () => {
    await sendUpload(await signUpload());

    const response = await fetch(bucket.getPublicUrl(key));

    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
    expect(new Uint8Array(await response.arrayBuffer())).toEqual(PHOTO_BYTES);
  });

  test('accepts a photo of 10 MB', async () => {
    await sendUpload(await bucket.signUpload(key, MAX_PHOTO_BYTES), new Uint8Array(MAX_PHOTO_BYTES));

    expect(await bucket.hasObject(key)).toBe(true);
  });

  test.each([5, 7])('refuses %d bytes when 6 were declared', async (byteCount) => {
    const response = await sendUpload(await signUpload(), new Uint8Array(byteCount));

    expect(response.status).toBe(403);
    expect(await bucket.hasObject(key)).toBe(false);
  });

  test('refuses another content type', async () => {
    const { url } = await signUpload();

    const response = await sendUpload({
      url,
      headers: Object.entries({ 'Content-Type': 'text/html', 'If-None-Match': '*' }),
    });

    expect(response.status).toBe(403);
  });

  test('refuses an upload URL that is six minutes old', async () => {
    jest.useFakeTimers({ now: Date.now() - 6 * 60_000, advanceTimers: true });
    const upload = await signUpload().finally(() => jest.useRealTimers());

    expect((await sendUpload(upload)).status).toBe(403);
  });

  test('refuses to overwrite a photo', async () => {
    const upload = await signUpload();
    await sendUpload(upload);

    const response = await sendUpload(upload, new Uint8Array(PHOTO_BYTES.length));

    expect(response.status).toBe(412);
    expect(await downloadBytes(bucket.getPublicUrl(key))).toEqual(PHOTO_BYTES);
  });

  test('refuses an upload without the header that prevents overwriting', async () => {
    const { url } = await signUpload();

    expect((await sendUpload({ url, headers: [['Content-Type', 'image/jpeg']] })).status).toBe(403);
  });

  test.each(['PUT', 'DELETE'])('refuses an unsigned %s request', async (method) => {
    await sendUpload(await signUpload());

    expect((await fetch(bucket.getPublicUrl(key), { method })).status).toBe(403);
  });

  test.each(['', '?list-type=2'])('cannot be listed at "/%s"', async (queryString) => {
    await sendUpload(await signUpload());

    const response = await fetch(bucket.getPublicUrl(queryString));

    expect(response.ok).toBe(false);
    expect(await response.text()).not.toContain(key);
  });

  test('stores an object from the server', async () => {
    await bucket.putObject(key, PHOTO_BYTES, 'image/jpeg');

    expect(await downloadBytes(bucket.getPublicUrl(key))).toEqual(PHOTO_BYTES);
  });

  test('stops serving a deleted photo', async () => {
    await sendUpload(await signUpload());

    await bucket.deleteObject(key);

    expect((await fetch(bucket.getPublicUrl(key))).ok).toBe(false);
  });
}
