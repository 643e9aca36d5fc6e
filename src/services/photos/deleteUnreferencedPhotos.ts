import type { CoreServices } from '../createCoreServices';
import { isCacheKey } from '../storage/storageKeys';

const PHOTO_ROOT_DIRECTORIES = ['users', 'device'];
const PHOTO_PATH_PATTERN = /\.jpg(\.tmp)?$/;

/**
 * Deletes each imported photo whose path occurs in no stored value: no draft, queue entry, quarantined record or
 * car spot. It must run at launch, when no open form and no Undo can hold a path in memory only.
 */
export async function deleteUnreferencedPhotos({
  device: { fileStore },
  storage,
}: Pick<CoreServices, 'device' | 'storage'>): Promise<void> {
  const files = await Promise.all(PHOTO_ROOT_DIRECTORIES.map((directory) => fileStore.listFiles(directory)));
  const photoPaths = files
    .flat()
    .map(({ path }) => path)
    .filter((path) => PHOTO_PATH_PATTERN.test(path));
  if (photoPaths.length === 0) return;

  const keys = (await storage.getAllKeys()).filter((key) => !isCacheKey(key));
  const records = await storage.multiGet(keys);
  const unreferencedPaths = photoPaths.filter((path) => !records.some(([, text]) => text?.includes(path)));
  await Promise.all(unreferencedPaths.map((path) => fileStore.deleteFile(path)));
}
