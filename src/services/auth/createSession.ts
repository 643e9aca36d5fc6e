import { uidField } from '@fantail/domain';
import { onAuthStateChanged, signOut } from 'firebase/auth';
import { boolean, object, type InferType } from 'yup';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreServices } from '../createCoreServices';
import { RejectionError } from '../errors';
import { getDeviceKey } from '../storage/storageKeys';

const SESSION_KEY = getDeviceKey('session');
const storedSessionSchema = object({ uid: uidField.nullable(), isSignOutPending: boolean().required() });

interface SessionState {
  /** False until the stored uid has been read. */
  isLoaded: boolean;
  /** The user whose data the app shows and queues writes for. Known without a network request. */
  uid: string | null;
  /** Equals `uid` once Firebase Auth has restored that user, which can take 60 seconds on a stalled network. */
  authenticatedUid: string | null;
}

export interface Session {
  store: StoreApi<SessionState>;
  /** Returns `uid`, or throws `RejectionError` when signed out. */
  requireUid(): string;
  /** Calls `subscribe` for each authenticated user, and the function it returns when that user signs out. */
  runWhileAuthenticated(subscribe: (uid: string) => () => void): void;
  signOut(): Promise<void>;
}

export function createSession({
  crashReporter,
  firebase,
  lifecycle,
  localStore,
}: Pick<CoreServices, 'crashReporter' | 'firebase' | 'lifecycle' | 'localStore'>): Session {
  const store = createStore<SessionState>(() => ({ isLoaded: false, uid: null, authenticatedUid: null }));
  let isSignOutPending = false;

  function storeSession(storedSession: InferType<typeof storedSessionSchema>): Promise<void> {
    return localStore.writeValue(SESSION_KEY, storedSession).catch(crashReporter.recordError);
  }

  // Firebase delays a sign-out until it has restored the user, so the app does not wait for it.
  function beginSignOut(): void {
    isSignOutPending = true;
    // The auth listener starts after the launch, so it can miss the signed-out state before the next sign-in.
    signOut(firebase.auth).then(() => {
      isSignOutPending = false;
    }, crashReporter.recordError);
  }

  async function restoreStoredSession(): Promise<void> {
    const storedSession = await localStore
      .readValue(SESSION_KEY, storedSessionSchema)
      .catch(crashReporter.recordError);
    if (storedSession?.isSignOutPending) beginSignOut();
    store.setState({ isLoaded: true, uid: storedSession?.uid ?? null });
  }

  const restoration = restoreStoredSession();

  async function setAuthenticatedUid(uid: string | null): Promise<void> {
    await restoration;
    if (uid !== null && isSignOutPending) return;
    isSignOutPending = false;
    store.setState({ uid, authenticatedUid: uid });
    await storeSession({ uid, isSignOutPending });
  }

  lifecycle.runAfterLaunch(() =>
    lifecycle.onDispose(
      onAuthStateChanged(firebase.auth, (user) => void setAuthenticatedUid(user?.uid ?? null)),
    ),
  );

  return {
    store,
    requireUid() {
      const { uid } = store.getState();
      if (uid === null) throw new RejectionError('Sign in to continue');
      return uid;
    },
    runWhileAuthenticated(subscribe) {
      let unsubscribe: (() => void) | undefined;
      store.subscribe(({ authenticatedUid }, previousState) => {
        if (authenticatedUid === previousState.authenticatedUid) return;
        unsubscribe?.();
        unsubscribe = authenticatedUid === null ? undefined : subscribe(authenticatedUid);
      });
      lifecycle.onDispose(() => unsubscribe?.());
    },
    async signOut() {
      if (store.getState().uid === null) return;
      store.setState({ uid: null, authenticatedUid: null });
      beginSignOut();
      await storeSession({ uid: null, isSignOutPending });
    },
  };
}
