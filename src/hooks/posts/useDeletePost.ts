import type { DisplayedPost } from '@fantail/domain';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../common/useErrorToast';

/** Returns a function that deletes one of the user's posts, sent or not, after a confirmation. */
export function useDeletePost(): (post: DisplayedPost) => void {
  const { posts } = useServices();
  const { requestConfirmation, showToast } = useFeedback();
  const showError = useErrorToast();

  async function deletePost(post: DisplayedPost): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this post?',
      message:
        post.photoKeys.length > 0 ? 'Its photos go too. This can’t be undone.' : 'This can’t be undone.',
      confirmLabel: 'Delete post',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await posts.deletePost(post);
    showToast({ message: 'Post deleted' });
  }

  return (post) => void deletePost(post).catch(showError);
}
