import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

const MIN_DISPLAYED_AGE_MS = 60_000;

/** Formats the time between `timestamp` and `now` as "3 hours ago", rounded down. */
export function formatElapsedTime(timestamp: string, now: Date): string {
  return `${formatDistanceStrict(timestamp, now, { roundingMethod: 'trunc' })} ago`;
}

/** Like `formatElapsedTime`, but a `timestamp` in the last minute or in the future is "just now". */
export function formatAge(timestamp: string, now: Date): string {
  const ageMs = now.getTime() - Date.parse(timestamp);
  return ageMs < MIN_DISPLAYED_AGE_MS ? 'just now' : formatElapsedTime(timestamp, now);
}
