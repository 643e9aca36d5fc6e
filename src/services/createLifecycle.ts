/** Collects the cleanup functions of the subscriptions and timers that services start. */
export interface Lifecycle {
  onDispose(cleanUp: () => void): void;
  dispose(): void;
}

export function createLifecycle(): Lifecycle {
  const cleanupFunctions: (() => void)[] = [];
  return {
    onDispose: (cleanUp) => void cleanupFunctions.push(cleanUp),
    dispose: () => cleanupFunctions.splice(0).forEach((cleanUp) => cleanUp()),
  };
}
