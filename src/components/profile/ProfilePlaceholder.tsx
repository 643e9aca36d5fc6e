import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useIsOverdue } from '../../hooks/common/useIsOverdue';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';

const LOADING_TIMEOUT_MS = 10_000;

/** Shown until this device has received the user's profile once. */
export function ProfilePlaceholder() {
  const isOnline = useIsOnline();
  const isOverdue = useIsOverdue(isOnline, LOADING_TIMEOUT_MS);
  if (isOnline && !isOverdue) return <Skeleton heights={[275]} accessibilityLabel="Loading your profile" />;
  return (
    <Notice
      iconName="cloud-offline"
      title="You’re signed in"
      message="Your profile will appear by itself as soon as we can reach it."
    />
  );
}
