import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAccountRequest } from '../../hooks/accounts/useAccountRequest';
import { useResendDelay } from '../../hooks/auth/useResendDelay';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

export function ResendLinkButton({ email }: { email: string }) {
  const { showToast } = useFeedback();
  const delaySeconds = useResendDelay();
  const { sendRequest, isPending, errorMessage } = useAccountRequest(useServices().accounts.sendEmailLink);
  return (
    <>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <Button
        label={delaySeconds > 0 ? `Send a new link in ${delaySeconds} s` : 'Send a new link'}
        variant="tinted"
        isLoading={isPending}
        isDisabled={delaySeconds > 0}
        onPress={() => sendRequest(email, { onSuccess: () => showToast({ message: 'New link sent' }) })}
      />
    </>
  );
}
