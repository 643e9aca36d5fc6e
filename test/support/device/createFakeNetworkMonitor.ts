export function createFakeNetworkMonitor() {
  const connectionListeners = new Set<(isConnected: boolean) => void>();
  const foregroundListeners = new Set<() => void>();
  let isConnected = true;

  return {
    onConnectionChange(listener: (isConnected: boolean) => void) {
      connectionListeners.add(listener);
      listener(isConnected);
      return () => void connectionListeners.delete(listener);
    },
    onForeground(listener: () => void) {
      foregroundListeners.add(listener);
      return () => void foregroundListeners.delete(listener);
    },
    isConnected: () => isConnected,
    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      connectionListeners.forEach((listener) => listener(isConnected));
    },
    emitForeground: () => foregroundListeners.forEach((listener) => listener()),
  };
}
