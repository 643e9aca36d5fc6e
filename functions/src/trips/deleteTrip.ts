import { requireUser } from '../common/authorization';
import type { CallRequest } from '../common/createCallable';
import type { FunctionContext } from '../common/FunctionContext';
import { enqueueDeletionJob } from '../deletion/deletionJobs';
import { parseOwnedTrip } from './parseOwnedTrip';
import { getTripReference } from './tripReferences';

/** Without the trip document the link is invalid and the rules deny access to the events, which a job purges. */
export function deleteOwnTrip(context: FunctionContext, tripId: string, uid: string): Promise<void> {
  const reference = getTripReference(context.firestore, tripId);
  return context.firestore.runTransaction(async (transaction) => {
    if (!parseOwnedTrip(await transaction.get(reference), uid)) return;
    transaction.delete(reference);
    enqueueDeletionJob(context, transaction, { kind: 'trip', targetId: tripId });
  });
}

export async function deleteTrip(
  context: FunctionContext,
  { data, caller }: CallRequest<{ tripId: string }>,
): Promise<object> {
  await deleteOwnTrip(context, data.tripId, await requireUser(context, caller));
  return {};
}
