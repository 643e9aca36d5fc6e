import { useSignInPrompt } from '../../hooks/auth/useSignInPrompt';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';

export function SignInRequired({ title }: { title: string }) {
  const { openSignIn } = useSignInPrompt();
  return (
    <ScrollContent>
      <EmptyState iconName="person" title={title} message="You’re signed out on this phone.">
        <Button label="Sign in" onPress={openSignIn} />
      </EmptyState>
    </ScrollContent>
  );
}
