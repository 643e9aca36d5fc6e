import { dateTimeField, uidField } from '@fantail/domain';
import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { object, string, type InferType } from 'yup';
import type { FunctionContext } from '../common/FunctionContext';

const UNATTACHED_UPLOAD_TTL_MS = 24 * 3_600_000;

/** An `uploads/{key}` document. */
const uploadRecordSchema = object({
  /** Null after the owner's account is deleted, and while the scheduled function removes the upload. */
  ownerId: uidField.nullable(),
  /** The path of the document that uses the photo. */
  attachedTo: string().defined().nullable(),
  /** The time from which the scheduled function removes the upload. Null while it is attached. */
  removableAt: dateTimeField.nullable(),
});

type UploadRecord = InferType<typeof uploadRecordSchema>;

interface Attachment {
  keys: string[];
  ownerId: string;
  documentPath: string;
}

export function getUploadReference({ firestore }: FunctionContext, key: string): DocumentReference {
  return firestore.collection('uploads').doc(key);
}

export function parseUploadRecord(snapshot: DocumentSnapshot): UploadRecord | null {
  return snapshot.exists ? uploadRecordSchema.validateSync(snapshot.data()) : null;
}

export function createUnattachedFields({ getNow }: FunctionContext): Omit<UploadRecord, 'ownerId'> {
  return {
    attachedTo: null,
    removableAt: new Date(getNow().getTime() + UNATTACHED_UPLOAD_TTL_MS).toISOString(),
  };
}

async function assertAttachable(
  { mediaBucket }: FunctionContext,
  snapshot: DocumentSnapshot,
  ownerId: string,
): Promise<void> {
  const record = parseUploadRecord(snapshot);
  if (record && (record.ownerId !== ownerId || record.attachedTo !== null))
    throw new HttpsError('permission-denied', 'That photo can’t be used here. Add it again.');
  if (!record || !(await mediaBucket.hasObject(snapshot.id)))
    throw new HttpsError('failed-precondition', 'A photo didn’t finish uploading. Try again.');
}

/**
 * Marks uploads as used by `documentPath`. Each must be complete, unused and owned by `ownerId`, or already be
 * attached to that document. Reads and then writes, so call it between the reads and the writes of `transaction`.
 */
export async function attachUploads(
  context: FunctionContext,
  transaction: Transaction,
  { keys, ownerId, documentPath }: Attachment,
): Promise<void> {
  if (keys.length === 0) return;
  const snapshots = await transaction.getAll(...keys.map((key) => getUploadReference(context, key)));
  const newSnapshots = snapshots.filter((snapshot) => snapshot.get('attachedTo') !== documentPath);
  await Promise.all(newSnapshots.map((snapshot) => assertAttachable(context, snapshot, ownerId)));
  newSnapshots.forEach(({ ref }) => transaction.update(ref, { attachedTo: documentPath, removableAt: null }));
}

/** Marks uploads as unused, so that the scheduled function removes them if `deleteUploads` never runs. */
export function releaseUploads(context: FunctionContext, transaction: Transaction, keys: string[]): void {
  const fields = createUnattachedFields(context);
  keys.forEach((key) => transaction.set(getUploadReference(context, key), fields, { merge: true }));
}

/** Deletes the photos. Their records stay for the scheduled function, because a signed PUT can still arrive. */
export async function deleteUploads(context: FunctionContext, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await context.firestore.runTransaction(async (transaction) => releaseUploads(context, transaction, keys));
  await Promise.all(keys.map((key) => context.mediaBucket.deleteObject(key)));
}
