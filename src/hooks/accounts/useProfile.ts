import type { User } from '@fantail/domain';
import { getProfileQuery } from '../../services/accounts/profileQuery';
import { useUid } from '../common/useSession';
import { useStoredValue } from '../common/useStoredValue';

export function useProfile(): User | null {
  const uid = useUid();
  return useStoredValue(uid === null ? null : getProfileQuery(uid)) ?? null;
}
