import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAccountRequest } from '../../hooks/accounts/useAccountRequest';
import { useResendDelay } from '../../hooks/auth/useResendDelay';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

export function ResendLinkButton({ email }: { email: string }) {
  const { showToast } = useFeedback();
  const { resendLabel, isCoolingDown } = useResendDelay();
  const { sendRequest, isPending, errorMessage } = useAccountRequest(useServices().accounts.sendEmailLink);
  return (
    <>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <Button
        label={resendLabel}
        variant="tinted"
        isLoading={isPending}
        isDisabled={isCoolingDown}
        onPress={() => sendRequest(email, { onSuccess: () => showToast({ message: 'New link sent' }) })}
      />
    </>
  );
}
