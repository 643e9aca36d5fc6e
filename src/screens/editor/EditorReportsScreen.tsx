import { countPostsAwaitingReview } from '@fantail/domain';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { FetchPlaceholder } from '../../components/editor/FetchPlaceholder';
import { RefreshButton } from '../../components/editor/RefreshButton';
import { ModerationTabs } from '../../components/editor/reports/ModerationTabs';
import { useFetchedValue } from '../../hooks/common/useFetchedValue';
import { useEditorQueries } from '../../hooks/editor/useEditorQueries';
import { formatCount } from '../../utils/formatters';

export function EditorReportsScreen() {
  const request = useFetchedValue(useEditorQueries().moderationQueue);
  const queue = request.value;
  return (
    <Screen>
      <ScreenHeader
        title="Reports"
        subtitle={
          queue
            ? `${formatCount(countPostsAwaitingReview(queue), 'post')} waiting`
            : 'Posts that travellers reported'
        }
        trailing={<RefreshButton requests={[request]} />}
      />
      {queue ? (
        <ModerationTabs queue={queue} request={request} />
      ) : (
        <FetchPlaceholder request={request} subject="reports" skeletonHeights={[44, 260, 260]} />
      )}
    </Screen>
  );
}
