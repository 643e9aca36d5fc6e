import { StackActions, useNavigation } from '@react-navigation/native';
import { useServices } from '../../contexts/ServicesContext';
import type { RootStackParamList, SignInPrompt } from '../../navigation/types';
import { PENDING_ACTION_QUERY, type PendingAction } from '../../services/auth/pendingAction';
import { useErrorToast } from '../common/useErrorToast';

interface SignInPromptActions {
  /** Opens Sign in. `action` runs after a successful sign-in, also when the app restarts in between. */
  openSignIn: (prompt?: SignInPrompt, action?: PendingAction) => void;
  /** Opens a screen that needs an account, after Sign in when signed out. */
  navigateSignedIn: <RouteName extends keyof RootStackParamList>(
    routeName: RouteName,
    params: RootStackParamList[RouteName],
    prompt: SignInPrompt,
  ) => void;
}

export function useSignInPrompt(): SignInPromptActions {
  const navigation = useNavigation();
  const { queryStore, session } = useServices();
  const showError = useErrorToast();

  function openSignIn(prompt?: SignInPrompt, action?: PendingAction): void {
    const record = action ? { action, requestedAt: new Date().toISOString() } : null;
    queryStore.saveValue(PENDING_ACTION_QUERY, record).catch(showError);
    navigation.navigate('SignIn', prompt);
  }

  return {
    openSignIn,
    navigateSignedIn(routeName, params, prompt) {
      if (session.store.getState().uid === null)
        openSignIn(prompt, { type: 'openScreen', routeName, params });
      else navigation.dispatch(StackActions.push(routeName, params));
    },
  };
}
