import { applyBlockWrites, type BlockedUser } from '@fantail/domain';
import { useMemo } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { getBlockedUsersQuery } from '../../services/blocking/createBlockingService';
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
