import { HttpsError } from 'firebase-functions/v2/https';
import { createDeletedAccountError, isAccountDeleted } from './accountTombstone';
import type { Caller } from './createCallable';
import type { FunctionContext } from './FunctionContext';

/** Returns the caller's uid. Only account deletion accepts a deleted account; others use `requireUser`. */
export function requireAuthentication(caller: Caller | null): string {
  if (!caller) throw new HttpsError('unauthenticated', 'Sign in to continue');
  return caller.uid;
}

/** Returns the caller's uid. An ID token outlives its account by up to an hour, so the tombstone is checked. */
export async function requireUser({ firestore }: FunctionContext, caller: Caller | null): Promise<string> {
  const uid = requireAuthentication(caller);
  if (await isAccountDeleted(firestore, uid)) throw createDeletedAccountError();
  return uid;
}

/** Returns the caller's uid. The stored role is checked too, so a revoked editor's ID token is refused. */
export async function requireEditor({ firestore }: FunctionContext, caller: Caller | null): Promise<string> {
  const uid = requireAuthentication(caller);
  const isEditor =
    caller?.role === 'editor' && (await firestore.doc(`users/${uid}`).get()).get('role') === 'editor';
  if (!isEditor) throw new HttpsError('permission-denied', 'Only editors can do this');
  return uid;
}
