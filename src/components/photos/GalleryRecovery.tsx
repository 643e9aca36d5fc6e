import { useGalleryRecovery } from '../../hooks/photos/useGalleryRecovery';

/** Must be mounted after the navigator is ready. */
export function GalleryRecovery() {
  useGalleryRecovery();
  return null;
}
