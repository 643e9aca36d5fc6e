import type { EmulatorAdmin } from './emulatorAdmin';
import { storeSamplePhoto } from './storeSamplePhoto';

/** Stores a sample photo with the record of an attached upload, and resolves with its key. */
export async function seedUpload(
  { firestore }: EmulatorAdmin,
  illustrationId: string,
  record: { ownerId: string; attachedTo: string },
): Promise<string> {
  const key = await storeSamplePhoto(illustrationId);
  await firestore.doc(`uploads/${key}`).set({ ...record, removableAt: null });
  return key;
}
