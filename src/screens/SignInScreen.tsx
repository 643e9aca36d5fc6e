import { SignInLayout } from '../components/signIn/SignInLayout';
import { SignInOptions } from '../components/signIn/SignInOptions';
import { TermsNote } from '../components/signIn/TermsNote';
import { usePlace } from '../hooks/catalog/useCatalog';
import { useIllustrationId } from '../hooks/catalog/useIllustrationId';
import type { ScreenProps, SignInPrompt } from '../navigation/types';

const DEFAULT_PROMPT: SignInPrompt = {
  title: 'Sign in to Fantail',
  message: 'New here? This creates your account too.',
};

export function SignInScreen({ route }: ScreenProps<'SignIn'>) {
  const { title, message, placeId } = { ...DEFAULT_PROMPT, ...route.params };
  const place = usePlace(placeId);
  const placeIllustrationId = useIllustrationId(place);
  const illustrationId = place && placeIllustrationId;
  return (
    <SignInLayout title={title} message={message} illustrationId={illustrationId}>
      <SignInOptions illustrationId={illustrationId} />
      <TermsNote />
    </SignInLayout>
  );
}
