const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff with a separate failure count for each `key`. It is not persisted, so a launch retries at once. */
export interface RetrySchedule {
  getFailureCount(key: number): number;
  isDelayed(key: number): boolean;
  scheduleRetry(key: number): void;
  cancelDelays(): void;
}

export function createRetrySchedule(onDelayEnd: () => void): RetrySchedule {
  const failureCounts = new Map<number, number>();
  const timers = new Map<number, ReturnType<typeof setTimeout>>();

  function getFailureCount(key: number): number {
    return failureCounts.get(key) ?? 0;
  }

  return {
    getFailureCount,
    isDelayed: (key) => timers.has(key),
    scheduleRetry(key) {
      const delayMs = Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** getFailureCount(key));
      failureCounts.set(key, getFailureCount(key) + 1);
      const timer = setTimeout(() => {
        timers.delete(key);
        onDelayEnd();
      }, delayMs);
      timers.set(key, timer);
    },
    cancelDelays() {
      timers.forEach((timer) => clearTimeout(timer));
      timers.clear();
    },
  };
}
