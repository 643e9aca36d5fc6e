import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import type { UnsentChange } from '../../services/writeQueue/createQueueRegistry';
import { useUid } from './useSession';

export function useUnsentChanges(): UnsentChange[] {
  const uid = useUid();
  return useStore(useServices().writeQueues.store).changes.filter((change) => change.uid === uid);
}
