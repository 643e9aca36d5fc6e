import type { ListItem } from '@fantail/domain';
import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useListStore } from '../../contexts/ListContext';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../common/useErrorToast';

interface TodoOrder {
  todoIds: string[];
  reorderItems: (orderedIds: string[]) => void;
  moveItem: (itemId: string, indexOffset: number) => void;
}

export function useTodoOrder(todoItems: ListItem[]): TodoOrder {
  const { list } = useServices();
  const listStore = useListStore();
  const showError = useErrorToast();
  // A dropped row must keep its new index in the same frame, before the queued write has been stored.
  const [unsavedIds, setUnsavedIds] = useState<string[] | null>(null);

  const reorderItems = useCallback(
    (orderedIds: string[]) => {
      setUnsavedIds(orderedIds);
      list
        .reorderItems(orderedIds)
        .catch(showError)
        .finally(() => setUnsavedIds((currentIds) => (currentIds === orderedIds ? null : currentIds)));
    },
    [list, showError],
  );

  const moveItem = useCallback(
    (itemId: string, indexOffset: number) => {
      const ids = listStore
        .getState()
        .items.filter((item) => item.state === 'todo')
        .map((item) => item.id);
      const targetIndex = ids.indexOf(itemId) + indexOffset;
      if (targetIndex < 0 || targetIndex >= ids.length) return;
      reorderItems(ids.filter((id) => id !== itemId).toSpliced(targetIndex, 0, itemId));
      AccessibilityInfo.announceForAccessibility(`Moved to ${targetIndex + 1} of ${ids.length}`);
    },
    [listStore, reorderItems],
  );

  return { todoIds: unsavedIds ?? todoItems.map((item) => item.id), reorderItems, moveItem };
}
