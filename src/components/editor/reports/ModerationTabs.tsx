import { isAwaitingReview, type ModerationQueue } from '@fantail/domain';
import { useState } from 'react';
import type { FetchedValue } from '../../../hooks/common/useFetchedValue';
import { formatCount } from '../../../utils/formatters';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { ListToolbar } from '../../common/ListToolbar';
import { SegmentedControl } from '../../common/SegmentedControl';
import { RefreshNotice } from '../RefreshNotice';
import { ReportedPostList } from './ReportedPostList';
import { SuspendedUserList } from './SuspendedUserList';

const TAB_OPTIONS = [
  { value: 'waiting', label: 'Waiting' },
  { value: 'hidden', label: 'Hidden' },
  { value: 'suspended', label: 'Suspended' },
] as const;

export function ModerationTabs({
  queue,
  request,
}: {
  queue: ModerationQueue;
  request: FetchedValue<unknown>;
}) {
  const [tab, setTab] = useState<(typeof TAB_OPTIONS)[number]['value']>('waiting');
  const { reportedPosts, suspendedUsers, omittedCount } = queue;
  const emptyQueue =
    omittedCount > 0 ? (
      <EmptyState iconName="flag" title={`${formatCount(omittedCount, 'more post')} to review`}>
        <Button label="Load more" isLoading={request.isRefreshing} onPress={request.refreshValue} />
      </EmptyState>
    ) : (
      <EmptyState
        iconName="checkmark-done"
        tone="success"
        title="All clear"
        message="Reported posts show up here."
      />
    );

  return (
    <>
      <ListToolbar>
        <SegmentedControl options={TAB_OPTIONS} selectedValue={tab} onSelect={setTab} />
        <RefreshNotice requests={[request]} />
      </ListToolbar>
      {tab === 'waiting' && (
        <ReportedPostList
          reportedPosts={reportedPosts.filter(isAwaitingReview)}
          suspendedUsers={suspendedUsers}
          emptyState={emptyQueue}
        />
      )}
      {tab === 'hidden' && (
        <ReportedPostList
          reportedPosts={reportedPosts.filter(({ post }) => post.hiddenBy === 'editor')}
          suspendedUsers={suspendedUsers}
          emptyState={
            <EmptyState
              iconName="eye-off"
              title="No hidden posts"
              message="Posts that editors hide stay here, so you can restore them."
            />
          }
        />
      )}
      {tab === 'suspended' && <SuspendedUserList users={suspendedUsers} />}
    </>
  );
}
