import { placeDocumentSchema, type PlaceDocument } from '@fantail/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { MediaBucket } from '../../functions/src/media/MediaBucket';
import { getCommonsFileName } from './commons/commonsUrls';
import type { CommonsClient } from './commons/createCommonsClient';
import { hashValue } from './importRecords';
import { storeCopiedPhotos, type CopiedPhoto } from './storeCopiedPhotos';

/** This many failures in sequence indicate an outage, a block or wrong settings. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 5;

export interface PhotoCopyAdapters {
  commonsClient: CommonsClient;
  mediaBucket: MediaBucket;
  reportProgress(message: string): void;
}

interface PhotoCopyCounts {
  copiedCount: number;
  skippedCount: number;
  failedCount: number;
}

export function listCommonsFileNames(place: PlaceDocument): string[] {
  const linkedFileNames = place.photoUrls.flatMap((url) => getCommonsFileName(url) ?? []);
  return [...new Set([...linkedFileNames, ...place.uncreditedCommonsFiles])];
}

async function copyFile(
  { commonsClient, mediaBucket }: PhotoCopyAdapters,
  fileName: string,
): Promise<CopiedPhoto | { skipReason: string }> {
  const lookup = await commonsClient.fetchImageInfo(fileName);
  if ('skipReason' in lookup) return lookup;
  // The key depends only on the file name, so a repeated run does not download the file again.
  const key = `commons-${hashValue(fileName)}.jpg`;
  if (!(await mediaBucket.hasObject(key))) {
    const { bytes, contentType } = await commonsClient.downloadImage(lookup.imageUrl);
    await mediaBucket.putObject(key, bytes, contentType);
  }
  return { url: mediaBucket.getPublicUrl(key), credit: lookup.credit };
}

/** Copies the Commons files of every stored place. Each place commits separately, so a stopped run can resume. */
export async function copyCommonsPhotos(
  firestore: Firestore,
  adapters: PhotoCopyAdapters,
): Promise<PhotoCopyCounts> {
  const { reportProgress } = adapters;
  const counts = { copiedCount: 0, skippedCount: 0, failedCount: 0 };
  let consecutiveFailureCount = 0;

  async function copyPlacePhotos(place: PlaceDocument): Promise<void> {
    const copies = new Map<string, CopiedPhoto>();
    for (const fileName of listCommonsFileNames(place)) {
      try {
        const result = await copyFile(adapters, fileName);
        consecutiveFailureCount = 0;
        if ('skipReason' in result) {
          counts.skippedCount += 1;
          reportProgress(`  Skipped ${fileName}: ${result.skipReason}`);
        } else {
          copies.set(fileName, result);
        }
      } catch (error) {
        counts.failedCount += 1;
        consecutiveFailureCount += 1;
        reportProgress(`  Failed ${fileName}: ${String(error)}`);
      }
    }
    await storeCopiedPhotos(firestore, place.id, copies);
    counts.copiedCount += copies.size;
  }

  const { docs } = await firestore.collection('places').orderBy('name').get();
  const places = docs
    .map((snapshot) => placeDocumentSchema.validateSync(snapshot.data()))
    .filter((place) => listCommonsFileNames(place).length > 0);
  for (const [index, place] of places.entries()) {
    reportProgress(`[${index + 1}/${places.length}] Photos of ${place.name}`);
    await copyPlacePhotos(place);
    if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT)
      throw new Error(
        `Stopped after ${consecutiveFailureCount} consecutive failures. Run the import again to resume.`,
      );
  }
  return counts;
}
