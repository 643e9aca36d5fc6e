import type { CoreServices } from '../createCoreServices';
import type { MediaStore } from '../media/createMediaStore';

// SCAFFOLD
export interface PostService {}

export function createPostService(core: CoreServices, mediaStore: MediaStore): PostService {
  return {};
}
