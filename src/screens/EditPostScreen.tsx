import type { PostContent } from '@fantail/domain';
import { Button } from '../components/common/Button';
import { FormContent } from '../components/common/FormContent';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { PostFields } from '../components/contribute/PostFields';
import { useServices } from '../contexts/ServicesContext';
import { usePlace } from '../hooks/catalog/useCatalog';
import { useUnsavedChangesGuard } from '../hooks/common/useUnsavedChangesGuard';
import { useIsAddingPhotos } from '../hooks/photos/usePhotoInput';
import { usePostForm } from '../hooks/posts/usePostForm';
import type { ScreenProps } from '../navigation/types';

export function EditPostScreen({ route }: ScreenProps<'EditPost'>) {
  const { post } = route.params;
  const { kind, text, rating, photoKeys } = post;
  const { posts } = useServices();
  const place = usePlace(post.placeId);
  const isAddingPhotos = useIsAddingPhotos();
  const { control, formState, submitOnce } = usePostForm({ kind, text, rating, photoKeys });
  const closeScreen = useUnsavedChangesGuard(formState.isDirty);
  const rejectionMessage = post.queueEntry?.rejectionMessage;

  async function savePost(content: PostContent): Promise<void> {
    if (formState.isDirty) await posts.updatePost(post, content);
    closeScreen();
  }

  return (
    <Screen>
      <ScreenHeader title="Edit post" subtitle={place?.name} backKind="close" />
      <FormContent
        footer={<Button label="Save" isDisabled={isAddingPhotos} onPress={() => submitOnce(savePost)} />}
      >
        {rejectionMessage ? <Notice tone="error" title="Not sent" message={rejectionMessage} /> : null}
        {post.status === 'hidden' && (
          <Notice iconName="eye-off" message="This post stays hidden until an editor restores it." />
        )}
        <PostFields control={control} editedPost={post} />
      </FormContent>
    </Screen>
  );
}
