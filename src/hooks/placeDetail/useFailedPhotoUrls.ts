import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';

interface FailedPhotoUrls {
  failedUrls: string[];
  markFailed: (url: string) => void;
}

/** Tracks the photos that failed to load. A reconnect clears the list, so that they are requested again. */
export function useFailedPhotoUrls(): FailedPhotoUrls {
  const { connectivity } = useServices();
  const [failedUrls, setFailedUrls] = useState<string[]>([]);

  useEffect(
    () =>
      connectivity.store.subscribe(({ isOnline }) => {
        if (isOnline) setFailedUrls([]);
      }),
    [connectivity],
  );

  return { failedUrls, markFailed: (url) => setFailedUrls((urls) => [...urls, url]) };
}
