import type { ListItem } from '@fantail/domain';
import { createContext, use } from 'react';
import type { StoreApi } from 'zustand';

export interface ListState {
  /** The signed-in user's items in list order, with queued changes applied and removed items left out. */
  items: ListItem[];
  itemsById: ReadonlyMap<string, ListItem>;
  /** False until this device has received the user's list from the server once. */
  hasServerCopy: boolean;
  /** False until the stored list has been read. */
  isLoaded: boolean;
  /** The national park whose passport stamp is on screen after a check-off. */
  stampedParkId: string | null;
}

/** Holds a store rather than a value, so that a component re-renders only when the part it selects changes. */
export const ListContext = createContext<StoreApi<ListState> | null>(null);

export function useListStore(): StoreApi<ListState> {
  const store = use(ListContext);
  if (!store) throw new Error('useListStore requires a ListProvider ancestor');
  return store;
}
