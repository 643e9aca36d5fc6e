import type { TripFeedState } from '../../hooks/trips/useTripFeed';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { Skeleton } from '../common/Skeleton';

interface TripFeedFooterProps {
  feed: TripFeedState;
  isTripActive: boolean;
}

export function TripFeedFooter({ feed, isTripActive }: TripFeedFooterProps) {
  if (feed.isPending) return <Skeleton accessibilityLabel="Loading the trip feed" heights={[74, 74]} />;
  if (!feed.hasServerCopy) {
    return (
      <Notice
        tone="neutral"
        iconName="cloud-offline"
        title="Can’t load the feed"
        message="It will appear once there’s signal."
      >
        <PillButton label="Try again" iconName="refresh" onPress={feed.refreshFeed} />
      </Notice>
    );
  }
  if (feed.hasOlderEvents) {
    return (
      <Button
        label="Earlier in the trip"
        variant="tinted"
        isLoading={feed.isLoadingOlderEvents}
        onPress={feed.loadOlderEvents}
      />
    );
  }
  if (feed.items.length > 0) return null;

  const message = isTripActive
    ? 'Check off a place or add an update, and your followers will see it.'
    : 'This trip had no check-offs or updates.';
  return (
    <Notice
      tone="primary"
      iconName="sparkles"
      title={isTripActive ? 'Nothing shared yet' : undefined}
      message={message}
    />
  );
}
