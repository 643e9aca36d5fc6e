import { useIsOnline } from './useIsOnline';
import { useIsOverdue } from './useIsOverdue';

const FIRST_RESPONSE_TIMEOUT_MS = 10_000;

/** Returns true while missing data can still arrive: the device is online and the timeout has not elapsed. */
export function useIsAwaitingServer(isDataMissing = true): boolean {
  const isWaiting = useIsOnline() && isDataMissing;
  const isOverdue = useIsOverdue(isWaiting, FIRST_RESPONSE_TIMEOUT_MS);
  return isWaiting && !isOverdue;
}
