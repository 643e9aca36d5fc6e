import type { CoreServices } from '../createCoreServices';
import type { MediaStore } from '../media/createMediaStore';

// SCAFFOLD
export interface EditorService {}

export function createEditorService(core: CoreServices, mediaStore: MediaStore): EditorService {
  return {};
}
