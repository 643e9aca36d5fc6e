import { NetworkError, StorageError } from '../errors';
import type { PhotoCache } from '../photoCache/createPhotoCache';
import { PhotoUnavailableError, RateLimitError } from '../photoCache/createPhotoFetcher';
import type { DownloadPack } from './downloadPacks';

/** One failure can be a dead host. Several in sequence indicate a lost connection. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

export type DownloadOutcome =
  'complete' | 'photosUnavailable' | 'cancelled' | 'interrupted' | 'rateLimited' | 'storageFull';

/** Downloads one photo at a time, which leaves a connection free for the photos on screen. */
export async function downloadPackPhotos(
  photoCache: PhotoCache,
  pack: DownloadPack,
  signal: AbortSignal,
): Promise<DownloadOutcome> {
  let outcome: DownloadOutcome = 'complete';
  let consecutiveFailureCount = 0;

  for (const url of pack.photoUrls) {
    try {
      await photoCache.pinPhoto(url, pack.id, signal);
      consecutiveFailureCount = 0;
    } catch (error) {
      if (signal.aborted) return 'cancelled';
      if (error instanceof StorageError) return 'storageFull';
      if (error instanceof RateLimitError) return 'rateLimited';
      if (!(error instanceof NetworkError)) throw error;
      if (error instanceof PhotoUnavailableError) {
        if (outcome === 'complete') outcome = 'photosUnavailable';
        continue;
      }
      outcome = 'interrupted';
      consecutiveFailureCount += 1;
      if (consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) break;
    }
  }
  return outcome;
}
