import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useAccountRequest } from '../../hooks/accounts/useAccountRequest';
import { useStoredValue } from '../../hooks/common/useStoredValue';
import { EMAIL_LINK_REQUEST_QUERY } from '../../services/accounts/emailLinkRequest';
import { Notice } from '../common/Notice';
import { EmailForm } from './EmailForm';
import { NewLinkForm } from './NewLinkForm';
import { SignInLayout } from './SignInLayout';
import { TermsNote } from './TermsNote';

const UNUSABLE_LINK_PROMPTS: Record<string, { title: string; message: string }> = {
  'auth/expired-action-code': {
    title: 'This link has expired',
    message: 'No worries. We can send another.',
  },
  'auth/invalid-action-code': {
    title: 'This link has already been used',
    message: 'Each link works only once. We can send you another.',
  },
};

const PENDING_PROMPT = { title: 'Signing you in…', message: 'This only takes a moment.' };
const CONFIRMATION_PROMPT = {
  title: 'Finish signing in',
  message: 'Enter the email address that we sent this link to.',
};

/** Signs in with the stored address, or asks for the address when another device requested the link. */
export function EmailLinkSignIn({ oobCode }: { oobCode: string }) {
  const { accounts } = useServices();
  const storedEmail = useStoredValue(EMAIL_LINK_REQUEST_QUERY)?.email;
  const { sendRequest, isPending, input, errorMessage, errorCode } = useAccountRequest((email: string) =>
    accounts.signInWithLink(email, oobCode),
  );
  const hasAttempted = input !== undefined;

  useEffect(() => {
    if (storedEmail && !hasAttempted) sendRequest(storedEmail);
  }, [storedEmail, hasAttempted, sendRequest]);

  const unusableLinkPrompt = errorCode ? UNUSABLE_LINK_PROMPTS[errorCode] : undefined;
  if (unusableLinkPrompt) {
    return (
      <SignInLayout {...unusableLinkPrompt}>
        <NewLinkForm initialEmail={input} />
      </SignInLayout>
    );
  }

  return (
    <SignInLayout {...(hasAttempted && !errorMessage ? PENDING_PROMPT : CONFIRMATION_PROMPT)}>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <EmailForm submitLabel="Sign in" isLoading={isPending} onSubmit={sendRequest} />
      <TermsNote />
    </SignInLayout>
  );
}
