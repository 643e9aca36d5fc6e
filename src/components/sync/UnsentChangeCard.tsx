import { useFeedback } from '../../contexts/FeedbackContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import type { UnsentChange } from '../../services/writeQueue/createQueueRegistry';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { FieldError } from '../common/FieldError';
import { Pill } from '../common/Pill';

function PendingStatus({ isBlocked }: { isBlocked: boolean }) {
  const isOnline = useIsOnline();
  if (!isBlocked)
    return (
      <Pill tone="warning" iconName="cloud-upload" label={isOnline ? 'Sending…' : 'Waiting for signal'} />
    );

  return (
    <>
      <Pill tone="warning" iconName="time-outline" label="On hold" />
      <AppText variant="secondary" color="textSecondary">
        An earlier change couldn’t be sent. Retry or discard it above, and this one will follow.
      </AppText>
    </>
  );
}

export function UnsentChangeCard({ change }: { change: UnsentChange }) {
  const { requestConfirmation } = useFeedback();
  const showError = useErrorToast();

  async function discardChange(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this change?',
      message: 'It will be removed from this phone and never sent.',
      confirmLabel: 'Discard change',
      isDestructive: true,
    });
    if (isConfirmed) await change.discardChange();
  }

  return (
    <Card>
      <AppText variant="item" selectable>
        {change.description}
      </AppText>
      {change.rejectionMessage === null ? (
        <PendingStatus isBlocked={change.isBlocked} />
      ) : (
        <>
          <FieldError message={change.rejectionMessage} />
          <ButtonRow>
            <Button label="Discard" variant="tinted" onPress={() => void discardChange().catch(showError)} />
            <Button label="Retry" onPress={() => void change.retryChange().catch(showError)} />
          </ButtonRow>
        </>
      )}
    </Card>
  );
}
