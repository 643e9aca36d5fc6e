import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ReportForm } from '../components/posts/ReportForm';
import { useUid } from '../hooks/common/useSession';
import type { ScreenProps } from '../navigation/types';

export function ReportPostScreen({ route }: ScreenProps<'ReportPost'>) {
  const { post } = route.params;
  // A signed-out user can start to report a post and then sign in as its author.
  const isOwnPost = post.userId === useUid();
  return (
    <Screen>
      <ScreenHeader title="Report post" subtitle="The author won’t know it was you" backKind="close" />
      {isOwnPost ? (
        <EmptyState
          iconName="person"
          title="This is your own post"
          message="You can edit or delete it from its menu."
        />
      ) : (
        <ReportForm post={post} />
      )}
    </Screen>
  );
}
