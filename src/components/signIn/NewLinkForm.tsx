import { StackActions, useNavigation } from '@react-navigation/native';
import { useServices } from '../../contexts/ServicesContext';
import { useAccountRequest } from '../../hooks/accounts/useAccountRequest';
import { useResendDelay } from '../../hooks/auth/useResendDelay';
import { Notice } from '../common/Notice';
import { EmailForm } from './EmailForm';

/** Replaces a link that cannot be used. */
export function NewLinkForm({ initialEmail }: { initialEmail?: string }) {
  const navigation = useNavigation();
  const { resendLabel, isCoolingDown } = useResendDelay();
  const { sendRequest, isPending, errorMessage } = useAccountRequest(useServices().accounts.sendEmailLink);

  function sendLink(email: string): void {
    // popTo replaces this screen when the inbox screen is not in the stack.
    sendRequest(email, {
      onSuccess: () => navigation.dispatch(StackActions.popTo('SignInInbox', { email })),
    });
  }

  return (
    <>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <EmailForm
        initialEmail={initialEmail}
        submitLabel={resendLabel}
        isLoading={isPending}
        isDisabled={isCoolingDown}
        onSubmit={sendLink}
      />
    </>
  );
}
