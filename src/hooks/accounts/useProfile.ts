import { applyProfileWrites, type Profile } from '@fantail/domain';
import { useMemo } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { getProfileQuery } from '../../services/accounts/profileQuery';
import { useQueueEntries } from '../common/useQueueEntries';
import { useUid } from '../common/useSession';
import { useStoredValue } from '../common/useStoredValue';

/** Returns the user's profile with queued changes applied, or null when signed out or not received yet. */
export function useProfile(): Profile | null {
  const uid = useUid();
  const user = useStoredValue(uid === null ? null : getProfileQuery(uid));
  const entries = useQueueEntries(useServices().accounts.queue);
  return useMemo(() => {
    const writes = entries.map(({ write }) => write);
    return user ? applyProfileWrites(user, writes) : null;
  }, [user, entries]);
}
