import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { useServices } from '../contexts/ServicesContext';
import type { ScreenProps } from '../navigation/types';

// SCAFFOLD
export function SignInScreen({ route }: ScreenProps<'SignIn'>) {
  const { accounts, identityProviders } = useServices();
  return (
    <Screen>
      <ScreenHeader title={route.params?.title ?? 'Sign in'} />
      <Button
        label="Continue with Google"
        onPress={() => void accounts.signInWithProvider(identityProviders.google)}
      />
    </Screen>
  );
}
