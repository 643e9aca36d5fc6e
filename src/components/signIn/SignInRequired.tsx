import { useSignInPrompt } from '../../hooks/auth/useSignInPrompt';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function SignInRequired({ title }: { title: string }) {
  const { openSignIn } = useSignInPrompt();
  return (
    <EmptyState iconName="person" title={title}>
      <Button label="Sign in" onPress={openSignIn} />
    </EmptyState>
  );
}
