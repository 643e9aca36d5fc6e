import { createLoopbackFetch } from '../../dev/fakes/createLoopbackFetch';
import type { TestPhone } from './createTestPhone';

type UploadOutcome = 'succeed' | 'fail' | 'stall';

/** Gives the phone's next uploads the listed outcomes, in order. Returns the live list of the keys attempted. */
export function interceptUploads({ device }: TestPhone, outcomes: UploadOutcome[] = []) {
  const fetchUrl = createLoopbackFetch(device.network.isConnected);
  const attemptedKeys: string[] = [];
  device.fetchUrl.mockImplementation((url, options) => {
    if (options.method !== 'PUT') return fetchUrl(url, options);
    const outcome = outcomes[attemptedKeys.length];
    attemptedKeys.push(new URL(url).pathname.slice(1));
    if (outcome === 'fail') return Promise.reject(new TypeError('Network request failed'));
    if (outcome !== 'stall') return fetchUrl(url, options);
    return new Promise((_resolve, reject) =>
      device.network.onConnectionChange(
        (isConnected) => isConnected || reject(new TypeError('Connection lost')),
      ),
    );
  });
  return attemptedKeys;
}
