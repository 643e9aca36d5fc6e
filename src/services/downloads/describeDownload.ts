import { formatCount, joinDetails } from '../../utils/formatters';
import type { DownloadRun } from './createDownloadService';
import type { PackProgress } from './downloadPacks';

/** Formats as "0.4 MB" or, from 10 MB, "42 MB". A non-empty size is at least "0.1 MB". */
export function formatMegabytes(byteCount: number): string {
  const megabytes = byteCount / 1_000_000;
  if (byteCount === 0 || megabytes >= 9.95) return `${Math.round(megabytes)}\u00a0MB`;
  return `${Math.max(0.1, megabytes).toFixed(1)}\u00a0MB`;
}

export function describePackProgress(progress: PackProgress): string {
  const { storedCount, totalCount, storedByteCount, estimatedRemainingByteCount } = progress;
  const totalLabel = formatCount(totalCount, 'photo');
  if (totalCount === 0) return 'No photos yet';
  if (storedCount === 0)
    return joinDetails(
      totalLabel,
      estimatedRemainingByteCount > 0 && `about\u00a0${formatMegabytes(estimatedRemainingByteCount)}`,
    );
  const countLabel = storedCount === totalCount ? totalLabel : `${storedCount} of ${totalLabel}`;
  return joinDetails(countLabel, formatMegabytes(storedByteCount));
}

/** Returns null unless the run ended with photos missing for a reason other than a cancel. */
export function describeDownloadFailure({ status }: DownloadRun, progress: PackProgress): string | null {
  const missingCount = progress.totalCount - progress.storedCount;
  if (missingCount === 0) return null;
  switch (status) {
    case 'interrupted':
      return 'The connection dropped. The download carries on when you have signal again.';
    case 'rateLimited':
      return 'The photo library is busy. Resume in a few minutes.';
    case 'storageFull':
      return 'This phone is out of space. Free some up, then try again.';
    case 'photosUnavailable':
      return `${formatCount(missingCount, 'photo is', 'photos are')} no longer available online.`;
    default:
      return null;
  }
}

export function describeForecasts(forecastCount: number, placeCount: number): string {
  if (forecastCount === 0) return 'The weather couldn’t be updated.';
  const placesLabel = formatCount(placeCount, 'place');
  return `Weather updated for ${forecastCount === placeCount ? placesLabel : `${forecastCount} of ${placesLabel}`}.`;
}
