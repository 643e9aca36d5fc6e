import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { FunctionContext } from '../common/FunctionContext';
import { processQueryPages } from '../common/processQueryPages';
import { deleteUploads, parseUploadRecord } from './uploadRecords';

/** Deletes every photo that `uid` uploaded, except those in the guide, which only lose their owner. */
export function deleteUserUploads(context: FunctionContext, uid: string): Promise<void> {
  async function deleteUserUpload(snapshot: QueryDocumentSnapshot): Promise<void> {
    const isCatalogPhoto = parseUploadRecord(snapshot)?.attachedTo?.startsWith('places/');
    if (!isCatalogPhoto) await deleteUploads(context, [snapshot.id]);
    await snapshot.ref.update({ ownerId: null });
  }

  const uploads = context.firestore.collection('uploads').where('ownerId', '==', uid);
  return processQueryPages(uploads, (snapshots) => Promise.all(snapshots.map(deleteUserUpload)));
}
