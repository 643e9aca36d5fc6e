import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { object, string, type InferType } from 'yup';
import type { FunctionContext } from '../common/FunctionContext';

export const DELETION_JOB_COLLECTION_ID = 'deletionJobs';

/** Records that the account or trip `targetId` is deleted, and that its remaining data has to be purged. */
export const deletionJobSchema = object({
  kind: string()
    .required()
    .oneOf(['account', 'trip'] as const),
  targetId: string().required(),
});

export type DeletionJob = InferType<typeof deletionJobSchema>;

export function getDeletionJobReference(
  firestore: Firestore,
  { kind, targetId }: DeletionJob,
): DocumentReference {
  return firestore.collection(DELETION_JOB_COLLECTION_ID).doc(`${kind}_${targetId}`);
}

/** Call it in the transaction that deletes the target, so that no deletion commits without its job. */
export function enqueueDeletionJob(
  { firestore, getNow }: FunctionContext,
  transaction: Transaction,
  job: DeletionJob,
): void {
  transaction.set(getDeletionJobReference(firestore, job), { ...job, createdAt: getNow().toISOString() });
}
