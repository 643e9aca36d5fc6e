import type { PostQueueEntry } from '@fantail/domain';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../contexts/ServicesContext';

function countNewPosts(entries: PostQueueEntry[], placeId: string): number {
  return entries.filter(({ write }) => write.action === 'create' && write.post.placeId === placeId).length;
}

/** Calls `listener` each time the user submits a new post about `placeId`. */
export function usePostEnqueuedListener(placeId: string, listener: () => void): void {
  const { store } = useServices().posts.queue;
  const notifyListener = useEffectEvent(listener);
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (countNewPosts(state.entries, placeId) > countNewPosts(previousState.entries, placeId))
          notifyListener();
      }),
    [store, placeId],
  );
}
