import { FirebaseError } from 'firebase/app';
import { RejectionError } from '../errors';
import type { Connectivity } from '../network/createConnectivity';
import { runWithTimeout } from '../network/runWithTimeout';

const REFUSAL_MESSAGES: Record<string, string> = {
  'auth/account-exists-with-different-credential':
    'That address already has an account. Sign in with an email link instead.',
  'auth/expired-action-code': 'That link has expired. Send yourself a new one.',
  'auth/invalid-action-code': 'That link has already been used. Send yourself a new one.',
  'auth/invalid-credential': 'That sign-in wasn’t accepted. Try again, or use your email address.',
  'auth/invalid-email':
    'That email address wasn’t accepted. A link only works for the address it was sent to.',
  'auth/quota-exceeded': 'We can’t send any more sign-in emails today. Try another way to sign in.',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes and try again.',
  'auth/user-disabled': 'This account has been disabled. Contact us if you think that’s a mistake.',
};

/** Runs a Firebase Auth request with a timeout. A known refusal rejects with a `RejectionError` of the same code. */
export async function runAuthRequest(
  connectivity: Connectivity,
  sendRequest: () => Promise<unknown>,
): Promise<void> {
  connectivity.assertOnline();
  try {
    await runWithTimeout(sendRequest());
  } catch (error) {
    if (!(error instanceof FirebaseError)) throw error;
    const message = REFUSAL_MESSAGES[error.code];
    throw message ? new RejectionError(message, error.code) : error;
  }
}
