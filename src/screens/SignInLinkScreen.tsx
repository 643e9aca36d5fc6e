import { useState } from 'react';
import { Button } from '../components/common/Button';
import { EmailLinkSignIn } from '../components/signIn/EmailLinkSignIn';
import { NewLinkForm } from '../components/signIn/NewLinkForm';
import { SignInLayout } from '../components/signIn/SignInLayout';
import { useUid } from '../hooks/common/useSession';
import type { ScreenProps } from '../navigation/types';

export function SignInLinkScreen({ navigation, route }: ScreenProps<'SignInLink'>) {
  const [wasSignedIn] = useState(useUid() !== null);
  const oobCode = route.params?.oobCode;

  if (wasSignedIn) {
    return (
      <SignInLayout
        title="You’re already signed in"
        message="To switch accounts, sign out in Profile and open the link again."
      >
        <Button label="Continue" onPress={navigation.goBack} />
      </SignInLayout>
    );
  }

  if (!oobCode) {
    return (
      <SignInLayout title="This link is incomplete" message="Open it from the email, or get a fresh one.">
        <NewLinkForm />
      </SignInLayout>
    );
  }

  return <EmailLinkSignIn key={oobCode} oobCode={oobCode} />;
}
