import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreServices } from '../createCoreServices';
import { NetworkError } from '../errors';
import { REQUEST_TIMEOUT_MS } from './runWithTimeout';

export interface Connectivity {
  store: StoreApi<{ isOnline: boolean }>;
  /** Throws `NetworkError` when the device has no connection. */
  assertOnline(): void;
  /** Calls `listener` on each reconnect, and on each return to the foreground while online. */
  onResume(listener: () => void): void;
  /** Reopens Firestore's streams after a timeout, because the SDK does not detect a stalled connection. */
  recoverFromStall(): void;
}

export function createConnectivity({
  crashReporter,
  device,
  firebase,
  lifecycle,
}: Pick<CoreServices, 'crashReporter' | 'device' | 'firebase' | 'lifecycle'>): Connectivity {
  const store = createStore(() => ({ isOnline: true }));
  const resumeListeners = new Set<() => void>();
  let lastRecoveryTimeMs = 0;

  function notifyResumeListeners(): void {
    if (store.getState().isOnline) resumeListeners.forEach((listener) => listener());
  }

  // Enabling the network also resets Firestore's reconnect backoff, which otherwise grows to 60 seconds.
  function setFirestoreEnabled(isEnabled: boolean): void {
    const setNetwork = isEnabled ? enableNetwork : disableNetwork;
    setNetwork(firebase.firestore).catch(crashReporter.recordError);
  }

  function setOnline(isOnline: boolean): void {
    if (isOnline === store.getState().isOnline) return;
    lifecycle.runAfterLaunch(() => setFirestoreEnabled(isOnline));
    store.setState({ isOnline });
    notifyResumeListeners();
  }

  lifecycle.onDispose(device.network.onConnectionChange(setOnline));
  lifecycle.onDispose(device.network.onForeground(notifyResumeListeners));

  return {
    store,
    assertOnline() {
      if (!store.getState().isOnline) throw new NetworkError('The device is offline');
    },
    onResume: (listener) => void resumeListeners.add(listener),
    recoverFromStall() {
      // The difference is negative after the device's clock is set back.
      const elapsedMs = Math.abs(Date.now() - lastRecoveryTimeMs);
      if (!store.getState().isOnline || elapsedMs < REQUEST_TIMEOUT_MS) return;
      lastRecoveryTimeMs = Date.now();
      setFirestoreEnabled(false);
      setFirestoreEnabled(true);
    },
  };
}
