import { error as logError } from 'firebase-functions/logger';
import type { FunctionContext } from '../common/FunctionContext';
import { DELETION_JOB_COLLECTION_ID, deletionJobSchema } from './deletionJobs';
import { runDeletionJob } from './runDeletionJob';

/** Longer than any callable or client write runs, so one that started before the deletion has ended. */
const SWEEP_DELAY_MS = 10 * 60_000;

/** Runs each job a last time, which removes what a write concurrent with the deletion stored, and deletes it. */
export async function sweepDeletionJobs(context: FunctionContext): Promise<void> {
  const cutoffTime = new Date(context.getNow().getTime() - SWEEP_DELAY_MS).toISOString();
  const dueJobs = context.firestore
    .collection(DELETION_JOB_COLLECTION_ID)
    .where('createdAt', '<=', cutoffTime);
  for (const snapshot of (await dueJobs.get()).docs) {
    try {
      await runDeletionJob(context, deletionJobSchema.validateSync(snapshot.data()));
      await snapshot.ref.delete();
    } catch (error) {
      logError(`Deletion job ${snapshot.id} failed and stays pending`, error);
    }
  }
}
