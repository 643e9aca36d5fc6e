import { isPostEditable, type DisplayedPost } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSignInPrompt } from '../../hooks/auth/useSignInPrompt';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { useUid } from '../../hooks/common/useSession';
import { useSetUserBlocked } from '../../hooks/posts/useBlockedUsers';
import { useDeletePost } from '../../hooks/posts/useDeletePost';
import { AppText } from '../common/AppText';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';

interface PostMenuSheetProps {
  post: DisplayedPost;
  isOpen: boolean;
  onClose: () => void;
}

function OwnPostSheet({ post, ...sheetProps }: PostMenuSheetProps) {
  const navigation = useNavigation();
  const deletePost = useDeletePost();
  const isEditable = isPostEditable(post, useCurrentTime());

  function openEditForm(): void {
    sheetProps.onClose();
    navigation.navigate('EditPost', { post });
  }

  function requestDeletion(): void {
    sheetProps.onClose();
    deletePost(post);
  }

  return (
    <Sheet title="Your post" {...sheetProps}>
      <AppText variant="secondary" color="textSecondary">
        You can edit a post for 24 hours, and delete it at any time.
      </AppText>
      <View>
        {isEditable && <MenuRow title="Edit" iconName="create" tone="info" onPress={openEditForm} />}
        <MenuRow title="Delete" iconName="trash" tone="error" trailing={null} onPress={requestDeletion} />
      </View>
    </Sheet>
  );
}

function OtherPostSheet({ post, ...sheetProps }: PostMenuSheetProps) {
  const uid = useUid();
  const { navigateSignedIn } = useSignInPrompt();
  const setUserBlocked = useSetUserBlocked();

  function openReportForm(): void {
    sheetProps.onClose();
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
    sheetProps.onClose();
    setUserBlocked({ id: post.userId, displayName: post.authorName }, true);
  }

  return (
    <Sheet title={`Post by ${post.authorName}`} {...sheetProps}>
      <View>
        <MenuRow
          title="Report"
          subtitle="Tell our editors what’s wrong"
          iconName="flag"
          tone="warning"
          onPress={openReportForm}
        />
        <MenuRow
          title={`Block ${post.authorName}`}
          subtitle="Hide their posts. They won’t be told."
          iconName="ban"
          tone="error"
          trailing={null}
          onPress={uid === null ? openReportForm : blockAuthor}
        />
      </View>
    </Sheet>
  );
}

export function PostMenuSheet(props: PostMenuSheetProps) {
  return props.post.userId === useUid() ? <OwnPostSheet {...props} /> : <OtherPostSheet {...props} />;
}
