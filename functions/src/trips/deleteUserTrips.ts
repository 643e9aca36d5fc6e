import type { FunctionContext } from '../common/FunctionContext';
import { deleteOwnTrip } from './deleteTrip';

/** Deletes every trip of `uid`. Each gets its own deletion job. */
export async function deleteUserTrips(context: FunctionContext, uid: string): Promise<void> {
  const trips = await context.firestore.collection('trips').where('userId', '==', uid).get();
  await Promise.all(trips.docs.map(({ id }) => deleteOwnTrip(context, id, uid)));
}
