import { getResendDelaySeconds } from '@fantail/domain';
import { useSyncExternalStore } from 'react';
import { EMAIL_LINK_REQUEST_QUERY } from '../../services/accounts/emailLinkRequest';
import { useStoredValue } from '../common/useStoredValue';

const CLOCK_INTERVAL_MS = 500;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Counts down the seconds until another sign-in link may be sent. */
export function useResendDelay(): number {
  const linkRequest = useStoredValue(EMAIL_LINK_REQUEST_QUERY);
  return useSyncExternalStore(subscribeToClock, () =>
    linkRequest ? getResendDelaySeconds(linkRequest.sentAt, new Date()) : 0,
  );
}
