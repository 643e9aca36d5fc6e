import type { NetworkMonitor } from '../../../src/services/device/networkMonitor';

function addWindowListeners(eventNames: string[], listener: () => void): () => void {
  const controller = new AbortController();
  eventNames.forEach((eventName) =>
    window.addEventListener(eventName, listener, { signal: controller.signal }),
  );
  return () => controller.abort();
}

export const browserNetworkMonitor: NetworkMonitor = {
  onConnectionChange(listener) {
    listener(navigator.onLine);
    return addWindowListeners(['online', 'offline'], () => listener(navigator.onLine));
  },
  onForeground: (listener) => addWindowListeners(['focus'], listener),
};
