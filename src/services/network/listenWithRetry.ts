import type { CrashReporter } from '../crashReporting/CrashReporter';
import { createRetrySchedule } from '../writeQueue/createRetrySchedule';

/**
 * Firestore ends a listener at its first error, such as an exhausted quota. This calls `subscribe` again with
 * backoff after each error, and reports only the first. Returns the unsubscribe function.
 */
export function listenWithRetry(
  crashReporter: CrashReporter,
  subscribe: (onError: (error: Error) => void) => () => void,
): () => void {
  const retrySchedule = createRetrySchedule(() => {
    unsubscribe = subscribe(scheduleRetry);
  });

  function scheduleRetry(error: Error): void {
    if (retrySchedule.getFailureCount(0) === 0) crashReporter.recordError(error);
    retrySchedule.scheduleRetry(0);
  }

  let unsubscribe = subscribe(scheduleRetry);
  return () => {
    retrySchedule.cancelDelays();
    unsubscribe();
  };
}
