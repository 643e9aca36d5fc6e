import { isPostEditable, type DisplayedPost } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { useSignInPrompt } from '../../hooks/auth/useSignInPrompt';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { useUid } from '../../hooks/common/useSession';
import { useDeletePost } from '../../hooks/posts/useDeletePost';
import { useSetUserBlocked } from '../../hooks/posts/useSetUserBlocked';
import { ActionSheet } from '../common/ActionSheet';
import { AppText } from '../common/AppText';

interface PostMenuSheetProps {
  post: DisplayedPost;
  isOpen: boolean;
  onClose: () => void;
}

function OwnPostSheet({ post, ...sheetProps }: PostMenuSheetProps) {
  const navigation = useNavigation();
  const deletePost = useDeletePost();
  const isEditable = isPostEditable(post, useCurrentTime());

  return (
    <ActionSheet
      title="Your post"
      {...sheetProps}
      actions={[
        isEditable && {
          title: 'Edit',
          iconName: 'create',
          tone: 'info',
          onPress: () => navigation.navigate('EditPost', { post }),
        },
        {
          title: 'Delete',
          iconName: 'trash',
          tone: 'error',
          trailing: null,
          onPress: () => deletePost(post),
        },
      ]}
    >
      <AppText variant="secondary" color="textSecondary">
        You can edit a post for 24 hours, and delete it at any time.
      </AppText>
    </ActionSheet>
  );
}

function OtherPostSheet({ post, ...sheetProps }: PostMenuSheetProps) {
  const uid = useUid();
  const { navigateSignedIn } = useSignInPrompt();
  const setUserBlocked = useSetUserBlocked();

  function openReportForm(): void {
    navigateSignedIn(
      'ReportPost',
      { post },
      {
        title: 'Sign in to report or block',
        message: 'We’ll bring you back to this post.',
        placeId: post.placeId,
      },
    );
  }

  function blockAuthor(): void {
    setUserBlocked({ id: post.userId, displayName: post.authorName }, true);
  }

  return (
    <ActionSheet
      title={`Post by ${post.authorName}`}
      {...sheetProps}
      actions={[
        {
          title: 'Report',
          subtitle: 'Tell our editors what’s wrong',
          iconName: 'flag',
          tone: 'warning',
          onPress: openReportForm,
        },
        {
          title: `Block ${post.authorName}`,
          subtitle: 'Hide their posts. They won’t be told.',
          iconName: 'ban',
          tone: 'error',
          trailing: null,
          onPress: uid === null ? openReportForm : blockAuthor,
        },
      ]}
    />
  );
}

export function PostMenuSheet(props: PostMenuSheetProps) {
  return props.post.userId === useUid() ? <OwnPostSheet {...props} /> : <OtherPostSheet {...props} />;
}
