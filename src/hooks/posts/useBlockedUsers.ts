import { applyBlockWrites, type BlockedUser } from '@fantail/domain';
import { useMemo } from 'react';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { getBlockedUsersQuery } from '../../services/blocking/createBlockingService';
import { useErrorToast } from '../common/useErrorToast';
import { useQueueEntries } from '../common/useQueueEntries';
import { useUid } from '../common/useSession';
import { useStoredValue } from '../common/useStoredValue';

/** Returns the blocked users with queued changes applied, or undefined until storage has been read. */
export function useBlockedUsers(): BlockedUser[] | undefined {
  const uid = useUid();
  const storedUsers = useStoredValue(uid === null ? null : getBlockedUsersQuery(uid));
  const entries = useQueueEntries(useServices().posts.blocking.queue);
  return useMemo(() => {
    const writes = entries.map(({ write }) => write);
    return storedUsers === undefined ? undefined : applyBlockWrites(storedUsers ?? [], writes);
  }, [storedUsers, entries]);
}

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
