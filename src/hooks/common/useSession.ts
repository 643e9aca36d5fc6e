import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';

/** Returns the signed-in user's uid, or null. It is known offline, before Firebase Auth has restored the user. */
export function useUid(): string | null {
  return useStore(useServices().session.store, (state) => state.uid);
}

export function useIsSessionLoaded(): boolean {
  return useStore(useServices().session.store, (state) => state.isLoaded);
}
