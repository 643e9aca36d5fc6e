import type { DocumentReference } from 'firebase-admin/firestore';
import { warn as logWarning } from 'firebase-functions/logger';
import { HttpsError } from 'firebase-functions/v2/https';
import type { FunctionContext } from '../common/FunctionContext';
import { attachUploads, deleteUploads, getUploadReference, parseUploadRecord } from '../media/uploadRecords';

/** Deletes the photo `key` of the event at `eventPath`, unless another document uses it. */
export async function deleteEventPhoto(
  context: FunctionContext,
  eventPath: string,
  key: string,
): Promise<void> {
  const record = parseUploadRecord(await getUploadReference(context, key).get());
  if (record && (record.attachedTo ?? eventPath) === eventPath) await deleteUploads(context, [key]);
}

/** Marks the upload `key` as attached while the event uses it, and deletes it once the event does not. */
export async function syncEventPhoto(
  context: FunctionContext,
  eventReference: DocumentReference,
  { key, ownerId }: { key: string; ownerId: string },
): Promise<void> {
  try {
    const isInUse = await context.firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(eventReference)).get('photoKey') !== key) return false;
      await attachUploads(context, transaction, { keys: [key], ownerId, documentPath: eventReference.path });
      return true;
    });
    if (!isInUse) await deleteEventPhoto(context, eventReference.path, key);
  } catch (error) {
    // A refusal is permanent, so it must not cause the trigger to be retried.
    if (!(error instanceof HttpsError)) throw error;
    logWarning(`Upload "${key}" cannot be attached to ${eventReference.path}: ${error.code}`);
  }
}
