import { CREATE_PROFILE, GET_ACCOUNT_STATUS, userSchema, type User } from '@fantail/domain';
import { doc, onSnapshot, type DocumentSnapshot } from 'firebase/firestore';
import type { CoreServices } from '../createCoreServices';
import { isExpectedError, RejectionError } from '../errors';
import { listenWithRetry } from '../network/listenWithRetry';
import { createRetrySchedule } from '../writeQueue/createRetrySchedule';
import { getProfileQuery } from './profileQuery';
import { PROVIDER_NAME_QUERY } from './providerName';

interface ProfileSync {
  resumeSync(): void;
  stopSync(): void;
}

async function createProfile({ callFunction, firebase, queryStore }: CoreServices): Promise<User> {
  const storedName = await queryStore.loadValue(PROVIDER_NAME_QUERY);
  const hasProvider = firebase.auth.currentUser?.providerData.some(
    ({ providerId }) => providerId === storedName?.providerId,
  );
  return callFunction(CREATE_PROFILE, {
    providerName: storedName && hasProvider ? storedName.displayName : null,
  });
}

/** A changed custom claim otherwise reaches the ID token only when the token expires. */
async function refreshRoleClaim({ firebase }: CoreServices, profile: User): Promise<void> {
  const user = firebase.auth.currentUser;
  if (user?.uid !== profile.id) return;
  const { claims } = await user.getIdTokenResult();
  if ((claims.role ?? 'traveller') !== profile.role) await user.getIdToken(true);
}

function syncUserProfile(core: CoreServices, uid: string, finishDeletion: () => Promise<void>): ProfileSync {
  const { callFunction, crashReporter, firebase, queryStore } = core;
  const retrySchedule = createRetrySchedule(applyServerState);
  /** Undefined until the first server snapshot, and null while the document is missing. */
  let serverProfile: unknown;
  let isApplied = false;
  let isActive = true;

  async function storeProfile(): Promise<void> {
    const snapshotData = serverProfile;
    const profile = userSchema.validateSync(snapshotData ?? (await createProfile(core)), {
      stripUnknown: true,
    });
    // The claim comes first, so that editor mode is not offered before the ID token allows it.
    await refreshRoleClaim(core, profile);
    if (!isActive || snapshotData !== serverProfile) return;
    await queryStore.updateValue(getProfileQuery(uid), () => profile);
    await queryStore.saveValue(PROVIDER_NAME_QUERY, null);
  }

  async function handleRefusal(error: unknown): Promise<void> {
    const isDenied = isActive && error instanceof RejectionError && error.code === 'permission-denied';
    // createProfile denies only a deleted account, but the hosting platform can answer with the same code.
    if (isDenied && (await callFunction(GET_ACCOUNT_STATUS, { uid })).isDeleted) return finishDeletion();
    throw error;
  }

  function scheduleRetry(error: unknown): void {
    if (!isActive) return;
    if (!isExpectedError(error) && retrySchedule.getFailureCount(0) === 0) crashReporter.recordError(error);
    isApplied = false;
    retrySchedule.cancelDelays();
    retrySchedule.scheduleRetry(0);
  }

  function applyServerState(): void {
    if (!isActive || isApplied || serverProfile === undefined) return;
    isApplied = true;
    storeProfile().catch(handleRefusal).catch(scheduleRetry);
  }

  function applySnapshot(snapshot: DocumentSnapshot): void {
    if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
    serverProfile = snapshot.data() ?? null;
    isApplied = false;
    applyServerState();
  }

  const unsubscribe = listenWithRetry(crashReporter, (onError) =>
    onSnapshot(
      doc(firebase.firestore, 'users', uid),
      { includeMetadataChanges: true },
      applySnapshot,
      onError,
    ),
  );

  return {
    resumeSync: applyServerState,
    stopSync() {
      isActive = false;
      retrySchedule.cancelDelays();
      unsubscribe();
    },
  };
}

/**
 * Keeps the stored profile of the signed-in user equal to the server's, and creates a missing one. A failed step is
 * retried with backoff and on reconnect. Calls `finishDeletion` when the account turns out to be deleted.
 */
export function startProfileSync(core: CoreServices, finishDeletion: (uid: string) => Promise<void>): void {
  let profileSync: ProfileSync | undefined;
  core.connectivity.onResume(() => profileSync?.resumeSync());
  core.session.runWhileAuthenticated((uid) => {
    profileSync = syncUserProfile(core, uid, () => finishDeletion(uid));
    return profileSync.stopSync;
  });
}
