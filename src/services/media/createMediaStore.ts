import type { CoreServices } from '../createCoreServices';

// SCAFFOLD
export interface MediaStore {}

export function createMediaStore(core: CoreServices): MediaStore {
  return {};
}
