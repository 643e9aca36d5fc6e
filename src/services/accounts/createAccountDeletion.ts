import { DELETE_ACCOUNT, type AppleAuthorization } from '@fantail/domain';
import pLimit from 'p-limit';
import { APPLE_PROVIDER_ID } from '../auth/IdentityProvider';
import type { CoreServices } from '../createCoreServices';
import { recordUnexpectedError, RejectionError } from '../errors';
import { runWithTimeout } from '../network/runWithTimeout';
import type { PhotoCache } from '../photoCache/createPhotoCache';
import { removeLocalAccount } from './localAccountRemoval';

/** The call can wait 10 seconds for Apple to revoke its token. */
const DELETION_TIMEOUT_MS = 60_000;

export interface AccountDeletion {
  /** Deletes the signed-in account from the server and the device. It can be repeated after a failure. */
  deleteAccount(): Promise<void>;
  /** Completes a deletion that an earlier attempt or another device started. */
  finishDeletion(uid: string): Promise<void>;
}

/** Resolves with null when there is no token to revoke or Apple fails, because neither may block a deletion. */
async function requestAppleAuthorization(
  core: CoreServices,
): Promise<AppleAuthorization | 'cancelled' | null> {
  const user = core.firebase.auth.currentUser;
  const { apple } = core.identityProviders;
  if (!apple || !user?.providerData.some(({ providerId }) => providerId === APPLE_PROVIDER_ID)) return null;
  try {
    const identity = await apple.requestIdentity();
    if (!identity) return 'cancelled';
    if (!identity.authorizationCode) return null;
    return { code: identity.authorizationCode, idToken: await runWithTimeout(user.getIdToken()) };
  } catch (error) {
    recordUnexpectedError(core.crashReporter, error);
    return null;
  }
}

export function createAccountDeletion(core: CoreServices, photoCache: PhotoCache): AccountDeletion {
  const { callFunction, crashReporter, session } = core;
  // The profile listener reports a deletion while this device's own request is still running.
  const runSerially = pLimit(1);

  function runDeletion(uid: string, appleAuthorization: AppleAuthorization | null): Promise<void> {
    return runSerially(async () => {
      if (session.store.getState().uid !== uid) return;
      await callFunction(DELETE_ACCOUNT, { uid, appleAuthorization }, DELETION_TIMEOUT_MS);
      await removeLocalAccount(core, photoCache, uid).catch(crashReporter.recordError);
    });
  }

  return {
    async deleteAccount() {
      const uid = session.requireUid();
      core.connectivity.assertOnline();
      await runWithTimeout(core.firebase.auth.authStateReady());
      const appleAuthorization = await requestAppleAuthorization(core);
      if (appleAuthorization === 'cancelled')
        throw new RejectionError('Confirm with Apple to delete your account. Nothing has been deleted.');
      await runDeletion(uid, appleAuthorization);
    },
    finishDeletion: (uid) => runDeletion(uid, null),
  };
}
