import { useSignInPrompt } from '../auth/useSignInPrompt';

/** Returns a function that opens Share update, after Sign in when signed out. */
export function useOpenShareUpdate(): (placeId?: string) => void {
  const { navigateSignedIn } = useSignInPrompt();
  return (placeId) =>
    navigateSignedIn(
      'ShareUpdate',
      { placeId },
      { title: 'Sign in to share an update', message: 'We’ll bring you straight back to write it.', placeId },
    );
}
