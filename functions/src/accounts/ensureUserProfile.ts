import { getInitialDisplayName, userSchema, type User } from '@fantail/domain';
import { createDeletedAccountError, getAccountTombstoneReference } from '../common/accountTombstone';
import type { FunctionContext } from '../common/FunctionContext';

/** Returns `users/{uid}`, and creates it first when it is missing. `providerName` overrides the Auth user's name. */
export async function ensureUserProfile(
  context: Pick<FunctionContext, 'auth' | 'firestore' | 'getNow'>,
  uid: string,
  providerName?: string | null,
): Promise<User> {
  const { auth, firestore } = context;
  const profileReference = firestore.doc(`users/${uid}`);
  const storedProfile = await profileReference.get();
  if (storedProfile.exists) return userSchema.validateSync(storedProfile.data());

  return firestore.runTransaction(async (transaction) => {
    const [profile, tombstone] = await transaction.getAll(
      profileReference,
      getAccountTombstoneReference(firestore, uid),
    );
    if (tombstone?.exists) throw createDeletedAccountError();
    if (profile?.exists) return userSchema.validateSync(profile.data());

    const authUser = await auth.getUser(uid);
    const user: User = {
      id: uid,
      displayName: getInitialDisplayName(providerName ?? authUser.displayName),
      avatarUrl: null,
      role: authUser.customClaims?.role === 'editor' ? 'editor' : 'traveller',
      isSuspended: false,
      createdAt: context.getNow().toISOString(),
    };
    transaction.create(profileReference, user);
    return user;
  });
}
