import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

const openSheetCountStore = createStore(() => 0);

export function useRegisterOpenSheet(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return;
    openSheetCountStore.setState((count) => count + 1);
    return () => openSheetCountStore.setState((count) => count - 1);
  }, [isOpen]);
}

export function useHasOpenSheet(): boolean {
  return useStore(openSheetCountStore, (count) => count > 0);
}

/** Returns the unsubscribe function. */
export function onSheetOpen(listener: () => void): () => void {
  return openSheetCountStore.subscribe((count, previousCount) => {
    if (count > previousCount) listener();
  });
}
