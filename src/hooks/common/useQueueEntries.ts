import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { QueueEntry, WriteQueue } from '../../services/writeQueue/WriteQueue';
import { useUid } from './useSession';

/** Returns the signed-in user's entries in `queue`, oldest first. */
export function useQueueEntries<Write>(queue: WriteQueue<Write>): QueueEntry<Write>[] {
  const uid = useUid();
  const entries = useStore(queue.store, (state) => state.entries);
  return useMemo(() => entries.filter((entry) => entry.uid === uid), [entries, uid]);
}
