import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { FunctionContext } from '../common/FunctionContext';
import { processQueryPages } from '../common/processQueryPages';

/** Removes the photo and the record of each upload whose `removableAt` has passed. */
export function removeUnattachedUploads({ firestore, mediaBucket, getNow }: FunctionContext): Promise<void> {
  /** Clears the owner, so that nothing can attach the upload. Resolves with false if it changed after the query. */
  function lockUpload(snapshot: QueryDocumentSnapshot): Promise<boolean> {
    return firestore.runTransaction(async (transaction) => {
      const currentSnapshot = await transaction.get(snapshot.ref);
      const isUnchanged = currentSnapshot.get('removableAt') === snapshot.get('removableAt');
      if (isUnchanged) transaction.update(snapshot.ref, { ownerId: null });
      return isUnchanged;
    });
  }

  async function removeUpload(snapshot: QueryDocumentSnapshot): Promise<void> {
    if (!(await lockUpload(snapshot))) return;
    await mediaBucket.deleteObject(snapshot.id);
    await snapshot.ref.delete();
  }

  const expiredUploads = firestore.collection('uploads').where('removableAt', '<=', getNow().toISOString());
  return processQueryPages(expiredUploads, (snapshots) => Promise.all(snapshots.map(removeUpload)));
}
