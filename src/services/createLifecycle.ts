export interface Lifecycle {
  /** Defers `task` until the first screen is displayed. From then on, it runs `task` at once. */
  runAfterLaunch(task: () => void): void;
  completeLaunch(): void;
  /** Registers the cleanup function of a subscription or a timer. */
  onDispose(runCleanup: () => void): void;
  dispose(): void;
}

export function createLifecycle(): Lifecycle {
  const deferredTasks: (() => void)[] = [];
  const cleanupFunctions: (() => void)[] = [];
  let isLaunchComplete = false;

  return {
    runAfterLaunch(task) {
      if (isLaunchComplete) task();
      else deferredTasks.push(task);
    },
    completeLaunch() {
      isLaunchComplete = true;
      deferredTasks.splice(0).forEach((task) => task());
    },
    onDispose: (runCleanup) => void cleanupFunctions.push(runCleanup),
    dispose: () => cleanupFunctions.splice(0).forEach((runCleanup) => runCleanup()),
  };
}
