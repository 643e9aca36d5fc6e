/**
 * Returns a hybrid logical clock value: the current time in milliseconds, or `previousRevision + 1` when the
 * device clock is behind it. The write with the higher revision wins.
 */
export function getNextRevision(previousRevision: number, now: Date): number {
  return Math.max(now.getTime(), previousRevision + 1);
}
