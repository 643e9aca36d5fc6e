import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import type { PhotoIndex } from '../../services/photoCache/photoIndex';
import { useErrorToast } from '../common/useErrorToast';

/** Returns undefined until the stored index has been read. */
export function usePhotoIndex(): PhotoIndex | undefined {
  const { photoCache } = useServices();
  const showError = useErrorToast();

  useEffect(() => {
    photoCache.loadIndex().catch(showError);
  }, [photoCache, showError]);

  return useStore(photoCache.store, ({ index, isLoaded }) => (isLoaded ? index : undefined));
}
