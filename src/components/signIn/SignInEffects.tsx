import { useResumeAfterSignIn } from '../../hooks/auth/useResumeAfterSignIn';

/** Runs the app-wide sign-in effects. It is mounted once navigation is ready. */
export function SignInEffects() {
  useResumeAfterSignIn();
  return null;
}
