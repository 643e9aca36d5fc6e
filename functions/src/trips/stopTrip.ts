import type { Trip, TripStop } from '@fantail/domain';
import { requireUser } from '../common/authorization';
import type { CallRequest } from '../common/createCallable';
import type { FunctionContext } from '../common/FunctionContext';
import { parseOwnedTrip } from './parseOwnedTrip';
import { getTripReference } from './tripReferences';

/** `stop.endedAt` comes from the device's clock, so it is clamped between the trip's start and `now`. */
export function getStopFields(trip: Trip, stop: TripStop, now: Date): Pick<Trip, 'active' | 'endedAt'> {
  const endTimeMs = Math.max(
    Date.parse(trip.startedAt),
    Math.min(Date.parse(stop.endedAt) || 0, now.getTime()),
  );
  return { active: false, endedAt: new Date(endTimeMs).toISOString() };
}

/** Succeeds for a trip that is already stopped or deleted, because its link is invalid too. */
export async function stopTrip(
  context: FunctionContext,
  { data: stop, caller }: CallRequest<TripStop>,
): Promise<object> {
  const uid = await requireUser(context, caller);
  const reference = getTripReference(context.firestore, stop.tripId);
  await context.firestore.runTransaction(async (transaction) => {
    const trip = parseOwnedTrip(await transaction.get(reference), uid);
    if (trip?.active) transaction.update(reference, getStopFields(trip, stop, context.getNow()));
  });
  return {};
}
