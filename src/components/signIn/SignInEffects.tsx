import { useCancelSignInOnClose } from '../../hooks/auth/useCancelSignInOnClose';
import { useResumeAfterSignIn } from '../../hooks/auth/useResumeAfterSignIn';

/** Runs the app-wide sign-in effects. It is mounted once navigation is ready. */
export function SignInEffects() {
  useResumeAfterSignIn();
  useCancelSignInOnClose();
  return null;
}
