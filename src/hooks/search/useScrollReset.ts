import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import type { SearchFilters } from './useSearch';

/** Returns a list ref. The list scrolls to its first result when `filters` changes. */
export function useScrollReset<Item>(filters: SearchFilters): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);
  return listRef;
}
