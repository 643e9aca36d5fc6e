import { getTripChanges, type TripEdit } from '@fantail/domain';
import { requireUser } from '../common/authorization';
import type { CallRequest } from '../common/createCallable';
import type { FunctionContext } from '../common/FunctionContext';
import { parseOwnedTrip } from './parseOwnedTrip';
import { getTripReference } from './tripReferences';

/** Succeeds without a change when the edit is superseded or its trip is deleted. */
export async function updateTrip(
  context: FunctionContext,
  { data: edit, caller }: CallRequest<TripEdit>,
): Promise<object> {
  const uid = await requireUser(context, caller);
  const reference = getTripReference(context.firestore, edit.tripId);
  await context.firestore.runTransaction(async (transaction) => {
    const trip = parseOwnedTrip(await transaction.get(reference), uid);
    const changes = trip ? getTripChanges(trip, edit) : {};
    if (Object.keys(changes).length === 0) return;
    transaction.update(reference, { ...changes, updatedAt: context.getNow().toISOString() });
  });
  return {};
}
