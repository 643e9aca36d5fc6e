import type { DeleteDraftPlaceRequest } from '@fantail/domain';
import { HttpsError } from 'firebase-functions/v2/https';
import type { FunctionContext } from '../common/FunctionContext';
import { deleteUploads, releaseUploads } from '../media/uploadRecords';
import { readPlace } from './catalogDocuments';
import { createConflictError } from './checkEditVersion';
import { readPlaceUploadKeys } from './readPlaceUploadKeys';

export async function deleteDraftPlace(
  context: FunctionContext,
  { placeId, baseUpdatedAt }: DeleteDraftPlaceRequest,
): Promise<object> {
  const { firestore } = context;
  const removedKeys = await firestore.runTransaction(async (transaction) => {
    const place = await readPlace(firestore, transaction, placeId);
    if (!place) return [];
    if (place.updatedAt !== baseUpdatedAt) throw createConflictError();
    if (place.status === 'published')
      throw new HttpsError('failed-precondition', 'Unpublish this place before deleting it.');

    const keys = await readPlaceUploadKeys(firestore, transaction, placeId);
    releaseUploads(context, transaction, keys);
    place.articles.forEach(({ id }) => transaction.delete(firestore.doc(`places/${placeId}/articles/${id}`)));
    transaction.delete(firestore.doc(`places/${placeId}`));
    return keys;
  });
  await deleteUploads(context, removedKeys);
  return {};
}
