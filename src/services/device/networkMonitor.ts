import { addEventListener, configure, NetInfoStateType, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Each method returns its unsubscribe function. */
export interface NetworkMonitor {
  /** Calls `listener` with the current state, and again on each change. */
  onConnectionChange(listener: (isConnected: boolean) => void): () => void;
  onForeground(listener: () => void): () => void;
}

function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

function onConnectionChange(listener: (isConnected: boolean) => void): () => void {
  // `isConnected` is also false on a transport that NetInfo does not know, such as satellite on Android.
  const unsubscribeFromNetwork = addEventListener(({ type }) => listener(type !== NetInfoStateType.none));
  // iOS sends no event for a change that happens while the app is in the background.
  const unsubscribeFromForeground = onForeground(() => void refresh());
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromForeground();
  };
}

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo's reachability check polls a third-party host.
  configure({ reachabilityShouldRun: () => false });
  return { onConnectionChange, onForeground };
}
