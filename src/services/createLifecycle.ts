/** Collects the cleanup functions of the subscriptions and timers that services start. */
export interface Lifecycle {
  onDispose(runCleanup: () => void): void;
  dispose(): void;
}

export function createLifecycle(): Lifecycle {
  const cleanupFunctions: (() => void)[] = [];
  return {
    onDispose: (runCleanup) => void cleanupFunctions.push(runCleanup),
    dispose: () => cleanupFunctions.splice(0).forEach((runCleanup) => runCleanup()),
  };
}
