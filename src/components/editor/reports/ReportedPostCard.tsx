import { REPORT_REASONS, type Post, type ReportedPost } from '@fantail/domain';
import { usePlace } from '../../../hooks/catalog/useCatalog';
import { formatCount, joinDetails } from '../../../utils/formatters';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Notice } from '../../common/Notice';
import { REPORT_REASON_LABELS } from '../../posts/postAppearance';
import { PostBody } from '../../posts/PostBody';
import { ModerationButtons } from './ModerationButtons';
import { SuspensionButton } from './SuspensionButton';

function formatVisibility({ hiddenBy }: Post): string {
  if (hiddenBy === null) return 'Still visible';
  return hiddenBy === 'reports' ? 'Hidden until you decide' : 'Hidden by an editor';
}

function formatReasons({ post, reasons }: ReportedPost): string {
  const lines = REPORT_REASONS.flatMap((reason) => {
    const reportCount = reasons.filter((other) => other === reason).length;
    return reportCount > 0 ? `${REPORT_REASON_LABELS[reason]}\u00a0×\u00a0${reportCount}` : [];
  });
  if (post.hiddenBy === 'editor' && post.hiddenReason)
    lines.push(`The author was told: ${REPORT_REASON_LABELS[post.hiddenReason]}`);
  return lines.join('\n') || 'The people who reported it have deleted their accounts.';
}

interface ReportedPostCardProps {
  reportedPost: ReportedPost;
  isAuthorSuspended: boolean;
}

export function ReportedPostCard({ reportedPost, isAuthorSuspended }: ReportedPostCardProps) {
  const { post } = reportedPost;
  const place = usePlace(post.placeId);
  const author = { id: post.userId, displayName: post.authorName, avatarUrl: post.authorAvatarUrl };
  return (
    <Card role="listitem" aria-label={`Reported post by ${post.authorName}`}>
      <AppText variant="label" color="primaryText">
        {place?.name ?? 'A place that is no longer in the guide'}
      </AppText>
      <PostBody post={post} trailing={<SuspensionButton user={author} isSuspended={isAuthorSuspended} />} />
      <Notice
        iconName="flag"
        tone={post.hiddenBy === 'editor' ? 'neutral' : 'warning'}
        title={joinDetails(formatCount(post.reportCount, 'report'), formatVisibility(post))}
        message={formatReasons(reportedPost)}
      />
      <ModerationButtons reportedPost={reportedPost} />
    </Card>
  );
}
