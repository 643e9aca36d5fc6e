import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import type { ContextGetter } from '../common/FunctionContext';
import { DELETION_JOB_COLLECTION_ID, deletionJobSchema } from './deletionJobs';
import { runDeletionJob } from './runDeletionJob';
import { sweepDeletionJobs } from './sweepDeletionJobs';

/** The maximum for a Firestore trigger. */
const TIMEOUT_SECONDS = 540;

export function createDeletionFunctions(getContext: ContextGetter): Record<string, unknown> {
  return {
    runDeletionJob: onDocumentCreated(
      { document: `${DELETION_JOB_COLLECTION_ID}/{jobId}`, retry: true, timeoutSeconds: TIMEOUT_SECONDS },
      ({ data: snapshot }) =>
        snapshot && runDeletionJob(getContext(), deletionJobSchema.validateSync(snapshot.data())),
    ),
    sweepDeletionJobs: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: TIMEOUT_SECONDS }, () =>
      sweepDeletionJobs(getContext()),
    ),
  };
}
