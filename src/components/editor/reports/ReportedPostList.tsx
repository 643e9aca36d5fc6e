import type { ReportedPost, UserSummary } from '@fantail/domain';
import type { ReactElement } from 'react';
import { CardList } from '../../common/CardList';
import { ReportedPostCard } from './ReportedPostCard';

interface ReportedPostListProps {
  reportedPosts: ReportedPost[];
  suspendedUsers: UserSummary[];
  emptyState: ReactElement;
}

export function ReportedPostList({ reportedPosts, suspendedUsers, emptyState }: ReportedPostListProps) {
  if (reportedPosts.length === 0) return emptyState;
  return (
    <CardList
      data={reportedPosts}
      keyExtractor={({ post }) => post.id}
      renderItem={({ item }) => (
        <ReportedPostCard
          key={item.post.id}
          reportedPost={item}
          isAuthorSuspended={suspendedUsers.some(({ id }) => id === item.post.userId)}
        />
      )}
    />
  );
}
