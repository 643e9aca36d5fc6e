import { useIsAwaitingServer } from '../../hooks/common/useIsAwaitingServer';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';

/** Shown until this device has received the user's profile once. */
export function ProfilePlaceholder() {
  const isLoading = useIsAwaitingServer();
  if (isLoading) return <Skeleton heights={[275]} accessibilityLabel="Loading your profile" />;
  return (
    <Notice
      iconName="cloud-offline"
      title="You’re signed in"
      message="Your profile will appear once there’s signal."
    />
  );
}
