import { formatTargetTitle, type ListItem, type ListTarget } from '@fantail/domain';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSignInPrompt } from '../auth/useSignInPrompt';
import { useErrorToast } from '../common/useErrorToast';
import { useHaptics } from '../common/useHaptics';

interface ListActions {
  addToList: (targets: ListTarget[]) => void;
  removeFromList: (item: ListItem) => void;
  uncheckItem: (item: ListItem) => void;
}

/** Returns list changes with their feedback: the sign-in prompt, haptics, Undo and error messages. */
export function useListActions(): ListActions {
  const { list, session } = useServices();
  const { showToast } = useFeedback();
  const { openSignIn } = useSignInPrompt();
  const showError = useErrorToast();
  const playHaptic = useHaptics();

  function showUndoToast(message: string, earlierItem: ListItem): void {
    showToast({
      message,
      action: { label: 'Undo', onPress: () => void list.restoreItem(earlierItem).catch(showError) },
    });
  }

  return {
    addToList(targets) {
      const onlyTarget = targets.length === 1 ? targets[0] : undefined;
      const subject = onlyTarget ? formatTargetTitle(onlyTarget) : `${targets.length} places`;
      if (session.store.getState().uid === null) {
        const message = `We’ll add ${subject} to your list right after.`;
        const title =
          onlyTarget?.activityId === null ? 'Sign in to save this place' : 'Sign in to start your list';
        return openSignIn({ title, message, placeId: onlyTarget?.placeId }, { type: 'addToList', targets });
      }
      playHaptic('selection');
      list.addItems(targets).then(() => showToast({ message: `Added ${subject} to your list` }), showError);
    },
    removeFromList(item) {
      list
        .removeItem(item.id)
        .then(() => showUndoToast(`Removed ${formatTargetTitle(item)}`, item), showError);
    },
    uncheckItem(item) {
      playHaptic('selection');
      list
        .uncheckItem(item.id)
        .then(() => showUndoToast(`Moved ${formatTargetTitle(item)} back to To Do`, item), showError);
    },
  };
}
