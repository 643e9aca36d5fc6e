import { calculateParkProgress, type ListItem, type Progress } from '@fantail/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useListStore, type ListState } from '../../contexts/ListContext';
import { useCatalog } from '../catalog/useCatalog';

interface ListItems extends Pick<ListState, 'items' | 'hasServerCopy' | 'isLoaded'> {
  todoItems: ListItem[];
  /** Most recent visit first. */
  doneItems: ListItem[];
}

export function useListItems(): ListItems {
  const { items, hasServerCopy, isLoaded } = useStore(useListStore());
  return useMemo(() => {
    const todoItems = items.filter((item) => item.state === 'todo');
    const doneItems = items
      .filter((item) => item.state === 'done')
      .sort((first, second) => Date.parse(second.doneAt ?? '') - Date.parse(first.doneAt ?? ''));
    return { items, todoItems, doneItems, hasServerCopy, isLoaded };
  }, [items, hasServerCopy, isLoaded]);
}

/** `itemId` is the id of a place or of an activity. */
export function useListItem(itemId: string): ListItem | undefined {
  return useStore(
    useListStore(),
    useShallow((state) => state.itemsById.get(itemId)),
  );
}

/** The set keeps its identity until its members change. */
export function useDoneItemIds(): Set<string> {
  return useStore(
    useListStore(),
    useShallow(({ items }) => new Set(items.filter((item) => item.state === 'done').map((item) => item.id))),
  );
}

/** The set keeps its identity until its members change. */
export function useListedPlaceIds(): Set<string> {
  return useStore(
    useListStore(),
    useShallow(({ items }) => new Set(items.map((item) => item.placeId))),
  );
}

export function useParkProgress(): Progress {
  const { nationalParks } = useCatalog();
  return useStore(
    useListStore(),
    useShallow((state) => calculateParkProgress(state.items, nationalParks)),
  );
}
