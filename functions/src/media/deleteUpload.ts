import { HttpsError } from 'firebase-functions/v2/https';
import { requireUser } from '../common/authorization';
import type { CallRequest } from '../common/createCallable';
import type { FunctionContext } from '../common/FunctionContext';
import { getUploadReference, parseUploadRecord } from './uploadRecords';

/** Deletes a photo of `uid` unless a document uses it. The transaction locks out a concurrent attachment. */
export function deleteUnattachedUpload(context: FunctionContext, key: string, uid: string): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const record = parseUploadRecord(await transaction.get(getUploadReference(context, key)));
    if (!record?.ownerId) return;
    if (record.ownerId !== uid)
      throw new HttpsError('permission-denied', 'You can only delete your own photos');
    if (record.attachedTo === null) await context.mediaBucket.deleteObject(key);
  });
}

export async function deleteUpload(
  context: FunctionContext,
  { data, caller }: CallRequest<{ key: string }>,
): Promise<object> {
  await deleteUnattachedUpload(context, data.key, await requireUser(context, caller));
  return {};
}
