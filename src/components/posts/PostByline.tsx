import type { DisplayedPost } from '@fantail/domain';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { usePostAuthor } from '../../hooks/posts/usePostAuthor';
import { joinDetails } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { formatPostAge } from './postAppearance';

function describeStatus({ queueEntry, createdAt }: DisplayedPost, now: Date): string {
  if (!queueEntry) return formatPostAge(createdAt, now);
  return queueEntry.rejectionMessage === null ? 'Sending…' : 'Not sent';
}

export function PostByline({ post }: { post: DisplayedPost }) {
  return (
    <AppText variant="secondary" color="textSecondary">
      {joinDetails(usePostAuthor(post).label, describeStatus(post, useCurrentTime()))}
    </AppText>
  );
}
