import type { BlockedUser } from '@fantail/domain';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../common/useErrorToast';

/** Returns a function that blocks or unblocks a user and offers Undo. */
export function useSetUserBlocked(): (
  user: Pick<BlockedUser, 'id' | 'displayName'>,
  isBlocked: boolean,
) => void {
  const { blocking } = useServices().posts;
  const { showToast } = useFeedback();
  const showError = useErrorToast();

  return function setUserBlocked(user, isBlocked) {
    const undoChange = () => void blocking.setUserBlocked(user, !isBlocked).catch(showError);
    const message = isBlocked
      ? `You won’t see posts by ${user.displayName}`
      : `Unblocked ${user.displayName}`;
    blocking
      .setUserBlocked(user, isBlocked)
      .then(() => showToast({ message, action: { label: 'Undo', onPress: undoChange } }), showError);
  };
}
