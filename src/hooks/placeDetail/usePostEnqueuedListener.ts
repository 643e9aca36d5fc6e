import type { PostQueueEntry } from '@fantail/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../contexts/ServicesContext';

function countNewPosts(entries: PostQueueEntry[], placeId: string): number {
  return entries.filter(({ write }) => write.action === 'create' && write.post.placeId === placeId).length;
}

/** Calls `listener` when the screen regains focus after the user has submitted a new post about `placeId`. */
export function usePostEnqueuedListener(placeId: string, listener: () => void): void {
  const { store } = useServices().posts.queue;
  const isFocused = useIsFocused();
  const hasNewPostRef = useRef(false);
  const notifyListener = useEffectEvent(listener);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (countNewPosts(state.entries, placeId) > countNewPosts(previousState.entries, placeId))
          hasNewPostRef.current = true;
      }),
    [store, placeId],
  );

  useEffect(() => {
    if (!isFocused || !hasNewPostRef.current) return;
    hasNewPostRef.current = false;
    notifyListener();
  }, [isFocused]);
}
