import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { isExpectedError, StorageError } from '../../services/errors';
import { getPhotoRequestHeaders } from '../../services/photoCache/createPhotoFetcher';
import { findCachedPhoto, getCachedPhotoPath } from '../../services/photoCache/photoIndex';
import { getSizedPhotoUrl, type PhotoSize } from '../../services/photoCache/photoUrls';

interface PhotoSource {
  /** Null while there is nothing to draw. */
  source: { uri: string; headers?: Record<string, string> } | null;
  hasFailed: boolean;
  /** Stops drawing a source that could not be decoded, and deletes its file so that it is fetched again later. */
  discardSource: () => void;
}

/** Returns the stored file of a remote photo, and downloads it on mount and on reconnect while there is none. */
export function usePhotoSource(url: string, size: PhotoSize): PhotoSource {
  const { config, crashReporter, device, photoCache } = useServices();
  const [discardedUrl, setDiscardedUrl] = useState<string | null>(null);
  const sizedPhotoId = useStore(photoCache.store, ({ index }) => findCachedPhoto(index, url, size)?.id);
  // The card's file is drawn until the full-size file arrives, and in place of it offline.
  const photoId = useStore(
    photoCache.store,
    ({ index }) => sizedPhotoId ?? findCachedPhoto(index, url, 'card')?.id,
  );
  const isDiscarded = discardedUrl === url;
  // The preview of an unsaved place passes the URIs of photos that have not been uploaded.
  const isLocal = !/^https?:/i.test(url);
  const sizedUrl = getSizedPhotoUrl(url, size);

  const { error } = useQuery({
    queryKey: ['photo', sizedUrl],
    queryFn: ({ signal }) => photoCache.loadPhoto(url, size, signal).then(() => true),
    enabled: !isLocal && sizedPhotoId === undefined && !isDiscarded,
    gcTime: 0,
    // One download for each mount. On a nearly full disk, the photos on screen would otherwise evict each other forever.
    staleTime: Infinity,
    refetchOnMount: 'always',
  });

  useEffect(() => {
    if (photoId) photoCache.markPhotoUsed(photoId);
  }, [photoCache, photoId]);

  useEffect(() => {
    if (error && !isExpectedError(error) && !(error instanceof StorageError))
      crashReporter.recordError(error);
  }, [crashReporter, error]);

  function getSource(): PhotoSource['source'] {
    if (isDiscarded) return null;
    if (isLocal) return { uri: url };
    if (photoId) return { uri: device.fileStore.getUri(getCachedPhotoPath(photoId)) };
    // With a full disk, the image view loads the photo into memory itself.
    return error instanceof StorageError ? { uri: sizedUrl, headers: getPhotoRequestHeaders(config) } : null;
  }

  const source = getSource();
  return {
    source,
    hasFailed: source === null && (isDiscarded || error !== null),
    discardSource() {
      setDiscardedUrl(url);
      if (photoId) photoCache.deletePhoto(photoId).catch(crashReporter.recordError);
    },
  };
}
