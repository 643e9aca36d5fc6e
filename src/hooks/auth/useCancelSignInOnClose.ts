import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { PENDING_ACTION_QUERY } from '../../services/auth/pendingAction';
import { isSignInRoute } from './isSignInRoute';

/** Clears the pending action when the last sign-in screen closes without a sign-in. Call outside any navigator. */
export function useCancelSignInOnClose(): void {
  const navigation = useNavigation();
  const { crashReporter, queryStore, session } = useServices();

  useEffect(() => {
    const isSignInOpen = () => navigation.getState()?.routes.some(isSignInRoute) ?? false;
    let wasSignInOpen = isSignInOpen();
    return navigation.addListener('state', () => {
      if (wasSignInOpen && !isSignInOpen() && session.store.getState().uid === null)
        queryStore.saveValue(PENDING_ACTION_QUERY, null).catch(crashReporter.recordError);
      wasSignInOpen = isSignInOpen();
    });
  }, [navigation, crashReporter, queryStore, session]);
}
