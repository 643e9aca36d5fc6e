import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useForegroundEffect } from '../common/useForegroundEffect';

interface FailedPhotoUrls {
  failedUrls: string[];
  markFailed: (url: string) => void;
  clearFailures: () => void;
}

/** Tracks the photos that failed to load, until the next reconnect or return to the foreground. */
export function useFailedPhotoUrls(): FailedPhotoUrls {
  const { connectivity } = useServices();
  const [failedUrls, setFailedUrls] = useState<string[]>([]);

  useForegroundEffect(() => setFailedUrls([]));
  useEffect(
    () =>
      connectivity.store.subscribe(({ isOnline }) => {
        if (isOnline) setFailedUrls([]);
      }),
    [connectivity],
  );

  return {
    failedUrls,
    markFailed: (url) => setFailedUrls((urls) => [...urls, url]),
    clearFailures: () => setFailedUrls([]),
  };
}
