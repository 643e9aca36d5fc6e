import { purgeAccount } from '../accounts/purgeAccount';
import type { FunctionContext } from '../common/FunctionContext';
import { purgeTrip } from '../trips/purgeTrip';
import type { DeletionJob } from './deletionJobs';

/** Idempotent. A run that follows a failure or a timeout continues with the data that remains. */
export function runDeletionJob(context: FunctionContext, { kind, targetId }: DeletionJob): Promise<void> {
  return kind === 'account' ? purgeAccount(context, targetId) : purgeTrip(context, targetId);
}
