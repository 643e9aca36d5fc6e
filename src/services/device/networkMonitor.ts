import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Each method returns its unsubscribe function. */
export interface NetworkMonitor {
  /** Calls `listener` with the current state, and again on each change. */
  onConnectionChange(listener: (isConnected: boolean) => void): () => void;
  onForeground(listener: () => void): () => void;
}

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo's reachability check polls a third-party host.
  configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown, in which case requests are attempted.
    onConnectionChange: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
