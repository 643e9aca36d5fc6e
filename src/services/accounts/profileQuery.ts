import { userSchema, type User } from '@fantail/domain';
import type { StoredQuery } from '../queries/StoredQuery';
import { getUserKey } from '../storage/storageKeys';

/** The device's copy of `users/{uid}`. */
export function getProfileQuery(uid: string): StoredQuery<User> {
  return { key: getUserKey(uid, 'profile'), schema: userSchema };
}
