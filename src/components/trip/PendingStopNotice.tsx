import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useQueueEntries } from '../../hooks/common/useQueueEntries';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Shown while a stop is in the write queue. `tripId` limits it to one trip. */
export function PendingStopNotice({ tripId }: { tripId?: string }) {
  const { stopQueue } = useServices().trips;
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const entry = useQueueEntries(stopQueue).find(
    ({ write }) => tripId === undefined || write.tripId === tripId,
  );
  if (!entry) return null;

  const waitingMessage = isOnline
    ? 'We’re stopping your trip now. Followers can open it until that goes through.'
    : 'You’ve stopped your trip, but the link stays live until you open Fantail with signal.';
  return (
    <>
      <Notice
        tone={entry.rejectionMessage === null ? 'warning' : 'error'}
        iconName="link"
        title="Your link is still live"
        message={entry.rejectionMessage ?? waitingMessage}
      />
      {entry.rejectionMessage !== null && (
        <Button
          label="Try again"
          iconName="refresh"
          variant="outline"
          onPress={() => void stopQueue.retryEntry(entry.sequence).catch(showError)}
        />
      )}
    </>
  );
}
