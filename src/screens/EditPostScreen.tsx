import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { EditPostForm } from '../components/contribute/EditPostForm';
import { usePlace } from '../hooks/catalog/useCatalog';
import type { ScreenProps } from '../navigation/types';

export function EditPostScreen({ route }: ScreenProps<'EditPost'>) {
  const { post } = route.params;
  const place = usePlace(post.placeId);

  return (
    <Screen>
      <ScreenHeader title="Edit post" subtitle={place?.name} backKind="close" />
      <EditPostForm post={post} />
    </Screen>
  );
}
