import type { DisplayedPost, PostContent } from '@fantail/domain';
import { useServices } from '../../contexts/ServicesContext';
import { useUnsavedChangesGuard } from '../../hooks/common/useUnsavedChangesGuard';
import { useIsAddingPhotos } from '../../hooks/photos/usePhotoInput';
import { usePostForm } from '../../hooks/posts/usePostForm';
import { Button } from '../common/Button';
import { FormContent } from '../common/FormContent';
import { Notice } from '../common/Notice';
import { PostFields } from './PostFields';

export function EditPostForm({ post }: { post: DisplayedPost }) {
  const { kind, text, rating, photoKeys } = post;
  const { posts } = useServices();
  const isAddingPhotos = useIsAddingPhotos();
  const { control, formState, submitOnce } = usePostForm({ kind, text, rating, photoKeys });
  const closeScreen = useUnsavedChangesGuard(formState.isDirty);
  const rejectionMessage = post.queueEntry?.rejectionMessage;

  async function savePost(content: PostContent): Promise<void> {
    if (formState.isDirty) await posts.updatePost(post, content);
    closeScreen();
  }

  return (
    <FormContent
      footer={<Button label="Save" isDisabled={isAddingPhotos} onPress={() => submitOnce(savePost)} />}
    >
      {rejectionMessage ? <Notice tone="error" title="Not sent" message={rejectionMessage} /> : null}
      {post.status === 'hidden' && (
        <Notice iconName="eye-off" message="This post stays hidden until an editor restores it." />
      )}
      <PostFields control={control} editedPost={post} />
    </FormContent>
  );
}
