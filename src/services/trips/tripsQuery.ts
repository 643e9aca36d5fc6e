import { tripSchema, type Trip } from '@fantail/domain';
import { array } from 'yup';
import type { StoredQuery } from '../queries/StoredQuery';
import { getUserKey } from '../storage/storageKeys';

const tripsSchema = array(tripSchema).required();

/** The user's trips as the server last reported them. It is never evicted, because a check-off needs it offline. */
export function getTripsQuery(uid: string): StoredQuery<Trip[]> {
  return { key: getUserKey(uid, 'trips'), schema: tripsSchema };
}
