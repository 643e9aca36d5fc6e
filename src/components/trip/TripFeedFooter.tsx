import type { TripFeedState } from '../../hooks/trips/useTripFeed';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { RetryNotice } from '../common/RetryNotice';
import { Skeleton } from '../common/Skeleton';

interface TripFeedFooterProps {
  feed: TripFeedState;
  isTripActive: boolean;
}

export function TripFeedFooter({ feed, isTripActive }: TripFeedFooterProps) {
  if (feed.isPending) return <Skeleton accessibilityLabel="Loading the trip feed" heights={[74, 74]} />;
  if (!feed.hasServerCopy) return <RetryNotice title="Couldn’t load the feed" onRetry={feed.refreshFeed} />;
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
      tone="info"
      iconName="sparkles"
      title={isTripActive ? 'Nothing shared yet' : undefined}
      message={message}
    />
  );
}
