import { FirebaseAuthError } from 'firebase-admin/auth';

/** Returns null when `error` reports that an Auth user does not exist, and rethrows any other error. */
export function ignoreMissingUser(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.hasCode('user-not-found')) return null;
  throw error;
}
