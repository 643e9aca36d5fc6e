import { Button } from '../components/common/Button';
import { LinkOrCodeForm } from '../components/signIn/LinkOrCodeForm';
import { ResendLinkButton } from '../components/signIn/ResendLinkButton';
import { SignInLayout } from '../components/signIn/SignInLayout';
import type { ScreenProps } from '../navigation/types';

export function SignInInboxScreen({ navigation, route }: ScreenProps<'SignInInbox'>) {
  const { email, illustrationId } = route.params;
  return (
    <SignInLayout
      title="Check your inbox"
      message={`Tap the link we sent to ${email}. If it isn’t there, look in your spam folder.`}
      illustrationId={illustrationId}
      backKind="back"
    >
      <LinkOrCodeForm email={email} />
      <ResendLinkButton email={email} />
      <Button
        label="Use a different address"
        variant="plain"
        onPress={() => navigation.popTo('SignIn', undefined, { merge: true })}
      />
    </SignInLayout>
  );
}
