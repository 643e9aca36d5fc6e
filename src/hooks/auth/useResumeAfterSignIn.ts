import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import {
  isPendingActionExpired,
  PENDING_ACTION_QUERY,
  type PendingAction,
} from '../../services/auth/pendingAction';
import { useErrorToast } from '../common/useErrorToast';
import { useUid } from '../common/useSession';
import { useCheckOff } from '../list/useCheckOff';
import { useListActions } from '../list/useListActions';
import { isSignInRoute } from './isSignInRoute';

/** After a sign-in, closes the sign-in screens and runs the pending action. Call once, outside any navigator. */
export function useResumeAfterSignIn(): void {
  const navigation = useNavigation();
  const { queryStore, trips } = useServices();
  const uid = useUid();
  const { addToList } = useListActions();
  const checkOffTarget = useCheckOff();
  const showError = useErrorToast();
  const hasBeenSignedOut = useRef(false);

  function closeSignInScreens(): void {
    const state = navigation.getState();
    const routes = state?.routes.filter((route) => !isSignInRoute(route)) ?? [];
    if (!state || routes.length === state.routes.length) return;
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }

  function runAction(action: PendingAction): void {
    if (action.type === 'openScreen')
      navigation.dispatch(CommonActions.navigate(action.routeName, action.params));
    else if (action.type === 'addToList') addToList(action.targets);
    else action.targets.forEach(checkOffTarget);
  }

  const resumePendingAction = useEffectEvent(async (signedInUid: string) => {
    const record = await queryStore.loadValue(PENDING_ACTION_QUERY);
    // A sign-in link that launches the app of a signed-in user shows a message, which must stay open.
    if (hasBeenSignedOut.current) closeSignInScreens();
    if (!record) return;
    // A check-off joins the active trip, which a device that has just signed in does not know yet.
    if (record.action.type === 'checkOff') await trips.refreshTrips(signedInUid);
    if (!isPendingActionExpired(record, new Date())) runAction(record.action);
    await queryStore.saveValue(PENDING_ACTION_QUERY, null);
  });

  useEffect(() => {
    if (uid === null) hasBeenSignedOut.current = true;
    else resumePendingAction(uid).catch(showError);
  }, [uid, showError]);
}
