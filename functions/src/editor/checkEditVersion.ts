import { dateTimeField, EDIT_CONFLICT_CODE, revisionField, type EditVersion } from '@fantail/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { object } from 'yup';
import type { FunctionContext } from '../common/FunctionContext';
import { getNextUpdatedAt } from './catalogDocuments';

const EDIT_RECORD_TTL_MS = 90 * 24 * 3_600_000;

/** A `catalogEdits/{editId}` document: the last save of one form and the `updatedAt` that it produced. */
const editRecordSchema = object({ revision: revisionField, updatedAt: dateTimeField });

interface VersionCheck {
  /** True when this save, or a later one from the same form, has already been committed. */
  isRepeated: boolean;
  /** The `updatedAt` of the new version. */
  updatedAt: string;
  /** Call it after the last read of the transaction. */
  recordSave(): void;
}

export function createConflictError(): HttpsError {
  return new HttpsError(EDIT_CONFLICT_CODE, 'Another editor has changed this since you opened it.');
}

/** Throws when `storedEntry` is neither the version that the form was opened on nor one that the form saved. */
export async function checkEditVersion(
  { firestore, getNow }: FunctionContext,
  transaction: Transaction,
  { editId, revision, baseUpdatedAt }: EditVersion,
  storedEntry: { updatedAt: string } | null,
): Promise<VersionCheck> {
  const snapshot = await transaction.get(firestore.doc(`catalogEdits/${editId}`));
  const lastSave = snapshot.exists ? editRecordSchema.validateSync(snapshot.data()) : null;
  const isRepeated = storedEntry !== null && lastSave !== null && revision <= lastSave.revision;
  const expectedUpdatedAt = lastSave?.updatedAt ?? baseUpdatedAt;
  if (!isRepeated && (storedEntry?.updatedAt ?? null) !== expectedUpdatedAt) throw createConflictError();

  const updatedAt = getNextUpdatedAt(storedEntry, getNow());
  const expiresAt = Timestamp.fromMillis(getNow().getTime() + EDIT_RECORD_TTL_MS);
  return {
    isRepeated,
    updatedAt,
    recordSave: () => transaction.set(snapshot.ref, { revision, updatedAt, expiresAt }),
  };
}
