const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff for each queue entry. It is not persisted, so a launch retries at once. */
export interface RetrySchedule {
  getFailureCount(sequence: number): number;
  isDelayed(sequence: number): boolean;
  scheduleRetry(sequence: number): void;
  cancelDelays(): void;
}

export function createRetrySchedule(onDelayEnd: () => void): RetrySchedule {
  const failureCounts = new Map<number, number>();
  const timers = new Map<number, ReturnType<typeof setTimeout>>();

  function getFailureCount(sequence: number): number {
    return failureCounts.get(sequence) ?? 0;
  }

  return {
    getFailureCount,
    isDelayed: (sequence) => timers.has(sequence),
    scheduleRetry(sequence) {
      const delayMs = Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** getFailureCount(sequence));
      failureCounts.set(sequence, getFailureCount(sequence) + 1);
      const timer = setTimeout(() => {
        timers.delete(sequence);
        onDelayEnd();
      }, delayMs);
      timers.set(sequence, timer);
    },
    cancelDelays() {
      timers.forEach((timer) => clearTimeout(timer));
      timers.clear();
    },
  };
}
