import { applyPostWrites, matchesPostFilter, type DisplayedPost, type PostFilter } from '@fantail/domain';
import { useMemo } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { getReportedPostIdsQuery } from '../../services/posts/createReportWriteHandler';
import { getPostFeedQuery } from '../../services/posts/postFeeds';
import { getRefreshQueryKey } from '../../services/queries/StoredQuery';
import { useFetchedValue } from '../common/useFetchedValue';
import { useQueueEntries } from '../common/useQueueEntries';
import { useUid } from '../common/useSession';
import { useStoredValue } from '../common/useStoredValue';
import { useBlockedUsers } from './useBlockedUsers';

export interface PostFeedState {
  posts: DisplayedPost[];
  hasOlderPosts: boolean;
  isPending: boolean;
  /** True when the last refresh failed. `posts` then holds the stored posts. */
  hasFailed: boolean;
  /** True when the refresh failed and nothing is stored. */
  isUnavailable: boolean;
  refreshPosts: () => Promise<void>;
}

/** Returns the ids of blocked users and of reported posts, or undefined until storage has been read. */
function useExcludedIds(): Set<string> | undefined {
  const uid = useUid();
  const blockedUsers = useBlockedUsers();
  const reportedPostIds = useStoredValue(uid === null ? null : getReportedPostIdsQuery(uid));
  const reportEntries = useQueueEntries(useServices().posts.reportQueue);
  return useMemo(() => {
    if (blockedUsers === undefined || reportedPostIds === undefined) return undefined;
    return new Set([
      ...blockedUsers.map(({ id }) => id),
      ...(reportedPostIds ?? []),
      ...reportEntries.map(({ write }) => write.postId),
    ]);
  }, [blockedUsers, reportedPostIds, reportEntries]);
}

/** Returns the posts that match `filter`, with unsent changes applied and without blocked or reported posts. */
export function usePostFeed(filter: PostFilter | null): PostFeedState {
  const services = useServices();
  const query = filter && getPostFeedQuery(services, filter);
  const { value, isPending, error } = useFetchedValue(query);
  const entries = useQueueEntries(services.posts.queue).filter(
    ({ write }) => filter !== null && (write.action === 'delete' || matchesPostFilter(write.post, filter)),
  );
  const excludedIds = useExcludedIds();
  const posts = applyPostWrites(value?.posts ?? [], entries);

  return {
    posts: excludedIds
      ? posts.filter(({ id, userId }) => !excludedIds.has(id) && !excludedIds.has(userId))
      : [],
    hasOlderPosts: Boolean(value?.cursor),
    isPending: isPending || excludedIds === undefined,
    hasFailed: error !== null,
    isUnavailable: error !== null && value === null,
    refreshPosts: () =>
      services.queryStore.queryClient.refetchQueries({ queryKey: getRefreshQueryKey(query?.key ?? '') }),
  };
}
