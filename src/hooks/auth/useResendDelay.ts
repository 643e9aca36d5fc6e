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
export function useResendDelay(): { resendLabel: string; isCoolingDown: boolean } {
  const linkRequest = useStoredValue(EMAIL_LINK_REQUEST_QUERY);
  const delaySeconds = useSyncExternalStore(subscribeToClock, () =>
    linkRequest ? getResendDelaySeconds(linkRequest.sentAt, new Date()) : 0,
  );
  const isCoolingDown = delaySeconds > 0;
  return {
    isCoolingDown,
    resendLabel: isCoolingDown ? `Send a new link in ${delaySeconds} s` : 'Send a new link',
  };
}
