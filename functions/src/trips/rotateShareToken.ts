import type { RotateShareTokenRequest, Trip } from '@fantail/domain';
import { HttpsError } from 'firebase-functions/v2/https';
import { requireUser } from '../common/authorization';
import type { CallRequest } from '../common/createCallable';
import type { FunctionContext } from '../common/FunctionContext';
import { createShareToken } from './shareToken';
import { parseOwnedTrip } from './parseOwnedTrip';
import { getTripReference } from './tripReferences';

/** Replaces only `previousToken`, so a repeated or late call cannot invalidate the link that succeeded it. */
export async function rotateShareToken(
  context: FunctionContext,
  { data: { tripId, previousToken }, caller }: CallRequest<RotateShareTokenRequest>,
): Promise<Pick<Trip, 'shareToken'>> {
  const uid = await requireUser(context, caller);
  const reference = getTripReference(context.firestore, tripId);
  return context.firestore.runTransaction(async (transaction) => {
    const trip = parseOwnedTrip(await transaction.get(reference), uid);
    if (!trip?.active) throw new HttpsError('failed-precondition', 'This trip has already stopped');
    if (trip.shareToken !== previousToken) return { shareToken: trip.shareToken };
    const shareToken = createShareToken();
    transaction.update(reference, { shareToken });
    return { shareToken };
  });
}
