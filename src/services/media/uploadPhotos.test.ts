import { createStore } from 'zustand/vanilla';
import { NetworkError } from '../errors';
import { createMediaStore } from './createMediaStore';
import { uploadPhotos } from './uploadPhotos';

const TRANSFER_DURATION_MS = 100_000;
const FIRST_PHOTO = { key: 'first', path: 'first.jpg' };
const SECOND_PHOTO = { key: 'second', path: 'second.jpg' };

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function startMediaStore() {
  const callFunction = jest.fn(async () => ({ upload: { url: 'signed', headers: [] } }));
  const connectivity = { store: createStore(() => ({ isOnline: true })) };
  const uploadFile = jest.fn(() => new Promise((resolve) => setTimeout(resolve, TRANSFER_DURATION_MS)));
  const device = { fileStore: { getByteCount: async () => 1, uploadFile } };
  return {
    mediaStore: createMediaStore({ callFunction, connectivity, device }),
    connectivity,
    uploadFile,
    /** Advances the timers by `elapsedMs`, and resolves with the key of each upload URL request so far. */
    async getSignedKeys(elapsedMs) {
      await jest.advanceTimersByTimeAsync(elapsedMs);
      return callFunction.mock.calls.map(([, request]) => request.key);
    },
  };
}

test.each([
  [TRANSFER_DURATION_MS - 1, ['first']],
  [TRANSFER_DURATION_MS, ['first', 'second']],
])('after %d ms, two concurrent calls have started the uploads %j', async (elapsedMs, expectedKeys) => {
  const { mediaStore, getSignedKeys } = startMediaStore();

  void uploadPhotos(mediaStore, [FIRST_PHOTO]);
  void uploadPhotos(mediaStore, [SECOND_PHOTO]);

  expect(await getSignedKeys(elapsedMs)).toEqual(expectedKeys);
});

test('makes no request for a photo whose attempt ends while it waits', async () => {
  const { mediaStore, getSignedKeys } = startMediaStore();
  const assertActive = jest.fn();
  void Promise.allSettled([
    uploadPhotos(mediaStore, [FIRST_PHOTO]),
    uploadPhotos(mediaStore, [SECOND_PHOTO], assertActive),
  ]);
  await jest.advanceTimersByTimeAsync(0);

  assertActive.mockImplementation(() => {
    throw new NetworkError('The attempt is no longer active');
  });

  expect(await getSignedKeys(TRANSFER_DURATION_MS)).toEqual(['first']);
});

test('does not reject a photo whose last retry is interrupted and fails after the reconnect', async () => {
  const { mediaStore, connectivity, uploadFile } = startMediaStore();
  const error = new NetworkError('Connection reset');
  uploadFile.mockRejectedValueOnce(error).mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  uploadFile.mockImplementationOnce(async () => {
    connectivity.store.setState({ isOnline: false });
    connectivity.store.setState({ isOnline: true });
    throw error;
  });

  const errorName = uploadPhotos(mediaStore, [FIRST_PHOTO]).catch(({ name }) => name);
  await jest.runAllTimersAsync();

  expect(await errorName).toBe('NetworkError');
});
