import { useIsAwaitingServer } from '../../hooks/common/useIsAwaitingServer';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { Skeleton } from '../common/Skeleton';
import { ExplorePlacesButton } from '../places/ExplorePlacesButton';

/** Shown until this device has a copy of the signed-in user's list. */
export function MyListPlaceholder({ isStorageLoaded }: { isStorageLoaded: boolean }) {
  const isLoading = useIsAwaitingServer() || !isStorageLoaded;
  return (
    <ScrollContent>
      {isLoading ? (
        <Skeleton accessibilityLabel="Loading your list" heights={[98, 76, 76, 76]} />
      ) : (
        <EmptyState
          iconName="cloud-offline"
          title="Your list isn’t on this phone yet"
          message="It will appear once there’s signal. You can keep adding places in the meantime."
        >
          <ExplorePlacesButton />
        </EmptyState>
      )}
    </ScrollContent>
  );
}
