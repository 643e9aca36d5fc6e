import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';

/** Returns the user's address once Firebase Auth has restored the user. */
export function useAccountEmail(): string | undefined {
  const { firebase, session } = useServices();
  return (
    useStore(session.store, ({ authenticatedUid }) => authenticatedUid && firebase.auth.currentUser?.email) ??
    undefined
  );
}
