import { userSchema, type UserSummary } from '@fantail/domain';
import type { Query } from 'firebase-admin/firestore';

/** Returns the users that `query` matches, ordered by name. */
export async function readUserSummaries(query: Query): Promise<UserSummary[]> {
  const { docs } = await query.get();
  return docs
    .map((snapshot) => userSchema.cast(snapshot.data()))
    .map(({ id, displayName, avatarUrl }) => ({ id, displayName, avatarUrl }))
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
}
