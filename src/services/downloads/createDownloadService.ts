import type { CoreServices } from '../createCoreServices';
import type { PhotoCache } from '../photoCache/createPhotoCache';

// SCAFFOLD
export interface DownloadService {}

export function createDownloadService(core: CoreServices, photoCache: PhotoCache): DownloadService {
  return {};
}
