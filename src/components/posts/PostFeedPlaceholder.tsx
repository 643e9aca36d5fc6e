import type { PropsWithChildren } from 'react';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import type { PostFeedState } from '../../hooks/posts/usePostFeed';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { RetryNotice } from '../common/RetryNotice';

/** The content of a feed without posts: a skeleton, an error, or `children` when the feed is known to be empty. */
export function PostFeedPlaceholder({ feed, children }: PropsWithChildren<{ feed: PostFeedState }>) {
  const isOnline = useIsOnline();
  if (feed.isPending) return <Skeleton heights={[104, 104]} accessibilityLabel="Loading posts" />;
  if (!feed.isUnavailable) return children;
  if (isOnline) return <RetryNotice title="Couldn’t load posts" onRetry={feed.refreshPosts} />;
  return (
    <Notice
      tone="neutral"
      iconName="cloud-offline"
      title="You’re offline"
      message="Posts will load when you’re back in range."
    />
  );
}
