import {
  createPlaceTarget,
  findContainingPark,
  formatTargetTitle,
  getListItemId,
  type ListTarget,
  type Place,
} from '@fantail/domain';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useListStore } from '../../contexts/ListContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSignInPrompt } from '../auth/useSignInPrompt';
import { useErrorToast } from '../common/useErrorToast';
import { useHaptics } from '../common/useHaptics';

/** Returns a function that checks off a place or an activity, and then confirms it with a toast or a stamp. */
export function useCheckOff(): (target: ListTarget) => void {
  const { catalog, list, session } = useServices();
  const listStore = useListStore();
  const { showToast, requestConfirmation } = useFeedback();
  const { openSignIn } = useSignInPrompt();
  const showError = useErrorToast();
  const playHaptic = useHaptics();

  function findUnvisitedPark(target: ListTarget): Place | undefined {
    const park = findContainingPark(target, catalog.store.getState().catalog);
    return park && listStore.getState().itemsById.get(park.id)?.state !== 'done' ? park : undefined;
  }

  async function checkOffTarget(target: ListTarget): Promise<void> {
    const itemId = getListItemId(target);
    const trip = await list.checkOffItem(target);
    if (catalog.store.getState().catalog.placesById.get(itemId)?.isNationalPark) {
      return listStore.setState({ stampedParkId: itemId });
    }

    playHaptic('success');
    const message = trip
      ? `Checked off ${formatTargetTitle(target)} and shared on ${trip.title}`
      : `Checked off ${formatTargetTitle(target)}`;
    const park = findUnvisitedPark(target);
    if (park) {
      const shouldCheckOffPark = await requestConfirmation({
        title: 'Check off the park too?',
        message: `${message}. It’s inside ${park.name}.`,
        confirmLabel: 'Check off the park',
        cancelLabel: 'Not now',
      });
      if (shouldCheckOffPark) return checkOffTarget(createPlaceTarget(park));
    }
    showToast({
      message,
      action: { label: 'Undo', onPress: () => void list.uncheckItem(itemId).catch(showError) },
    });
  }

  return (target) => {
    if (session.store.getState().uid !== null) return void checkOffTarget(target).catch(showError);
    openSignIn(
      {
        title: 'Sign in to check this off',
        message: `We’ll check off ${formatTargetTitle(target)} right after.`,
        placeId: target.placeId,
      },
      { type: 'checkOff', targets: [target] },
    );
  };
}
