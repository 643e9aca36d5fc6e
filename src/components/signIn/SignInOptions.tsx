import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../contexts/ServicesContext';
import { useAccountRequest } from '../../hooks/accounts/useAccountRequest';
import { useStoredValue } from '../../hooks/common/useStoredValue';
import { EMAIL_LINK_REQUEST_QUERY } from '../../services/accounts/emailLinkRequest';
import type { IdentityProvider } from '../../services/auth/IdentityProvider';
import { AppText } from '../common/AppText';
import { Button, type ButtonProps } from '../common/Button';
import { Notice } from '../common/Notice';
import { EmailForm } from './EmailForm';

export function SignInOptions({ illustrationId }: { illustrationId?: string }) {
  const navigation = useNavigation();
  const { accounts, identityProviders } = useServices();
  const { apple, google } = identityProviders;
  const linkRequest = useStoredValue(EMAIL_LINK_REQUEST_QUERY);
  const providerRequest = useAccountRequest(accounts.signInWithProvider);
  const emailRequest = useAccountRequest(accounts.sendEmailLink);

  function getProviderButtonProps(
    provider: IdentityProvider,
  ): Pick<ButtonProps, 'isLoading' | 'isDisabled' | 'onPress'> {
    const isLoading = providerRequest.isPending && providerRequest.input === provider;
    return {
      isLoading,
      isDisabled: !isLoading && (providerRequest.isPending || emailRequest.isPending),
      onPress() {
        emailRequest.clearError();
        providerRequest.sendRequest(provider);
      },
    };
  }

  function openInbox(email: string): void {
    navigation.navigate('SignInInbox', { email, illustrationId });
  }

  function sendLink(email: string): void {
    providerRequest.clearError();
    emailRequest.sendRequest(email, { onSuccess: () => openInbox(email) });
  }

  return (
    <>
      {providerRequest.errorMessage ? <Notice tone="error" message={providerRequest.errorMessage} /> : null}
      {apple && (
        <Button
          label="Continue with Apple"
          iconName="logo-apple"
          variant="inverse"
          {...getProviderButtonProps(apple)}
        />
      )}
      <Button
        label="Continue with Google"
        iconName="logo-google"
        variant="outline"
        {...getProviderButtonProps(google)}
      />
      <AppText variant="secondary" color="textSecondary" isCentered>
        or
      </AppText>
      {emailRequest.errorMessage ? <Notice tone="error" message={emailRequest.errorMessage} /> : null}
      <EmailForm
        submitLabel="Email me a link"
        isLoading={emailRequest.isPending}
        isDisabled={providerRequest.isPending}
        onSubmit={sendLink}
      />
      {linkRequest && (
        <Button label="I have a link or code" variant="plain" onPress={() => openInbox(linkRequest.email)} />
      )}
    </>
  );
}
