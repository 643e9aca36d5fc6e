import type { FunctionContext } from '../common/FunctionContext';
import { deleteTripData } from './deleteTrip';

/** Deletes every trip of `uid` with its events and photos. Repeatable. */
export async function deleteUserTrips(context: FunctionContext, uid: string): Promise<void> {
  const trips = await context.firestore.collection('trips').where('userId', '==', uid).get();
  await Promise.all(trips.docs.map((trip) => deleteTripData(context, trip.ref)));
}
