import type { CoreServices } from '../createCoreServices';

// SCAFFOLD
export interface PhotoCache {}

export function createPhotoCache(core: CoreServices): PhotoCache {
  return {};
}
