import { formatCount, joinDetails } from '../../utils/formatters';
import { useIsOnline } from './useIsOnline';
import { useIsOverdue } from './useIsOverdue';
import { useUnsentChanges } from './useUnsentChanges';

/** A change that is acknowledged within this time never shows the indicator. */
const SLOW_SEND_THRESHOLD_MS = 3000;

interface SyncStatus {
  kind: 'rejected' | 'offline' | 'sending';
  label: string;
}

export function useSyncStatus(): SyncStatus | null {
  const isOnline = useIsOnline();
  const changes = useUnsentChanges();
  const isSendSlow = useIsOverdue(changes.length > 0, SLOW_SEND_THRESHOLD_MS);

  const rejectedCount = changes.filter((change) => change.rejectionMessage !== null).length;
  const waitingLabel = `${formatCount(changes.length, 'change')} waiting`;
  if (rejectedCount > 0)
    return { kind: 'rejected', label: `${formatCount(rejectedCount, 'change')} couldn’t be sent` };
  if (!isOnline)
    return { kind: 'offline', label: joinDetails('Offline', changes.length > 0 && waitingLabel) };
  return isSendSlow ? { kind: 'sending', label: waitingLabel } : null;
}
