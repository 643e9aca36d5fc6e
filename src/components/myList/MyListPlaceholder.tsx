import { useNavigation } from '@react-navigation/native';
import { useIsAwaitingServer } from '../../hooks/common/useIsAwaitingServer';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { Skeleton } from '../common/Skeleton';

/** Shown until this device has a copy of the signed-in user's list. */
export function MyListPlaceholder({ isStorageLoaded }: { isStorageLoaded: boolean }) {
  const navigation = useNavigation();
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
          <Button label="Explore places" iconName="compass" onPress={() => navigation.navigate('Search')} />
        </EmptyState>
      )}
    </ScrollContent>
  );
}
