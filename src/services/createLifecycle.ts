import type { CrashReporter } from './crashReporting/CrashReporter';

export interface Lifecycle {
  /** Defers `task` until the first screen is displayed. From then on, it runs `task` at once. */
  runAfterLaunch(task: () => void): void;
  /** Runs the deferred tasks. A task that throws is reported, and affects neither the other tasks nor the caller. */
  completeLaunch(): void;
  /** Registers the cleanup function of a subscription or a timer. */
  onDispose(runCleanup: () => void): void;
  dispose(): void;
}

export function createLifecycle(crashReporter: CrashReporter): Lifecycle {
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
      for (const task of deferredTasks.splice(0)) {
        try {
          task();
        } catch (error) {
          crashReporter.recordError(error);
        }
      }
    },
    onDispose: (runCleanup) => void cleanupFunctions.push(runCleanup),
    dispose: () => cleanupFunctions.splice(0).forEach((runCleanup) => runCleanup()),
  };
}
