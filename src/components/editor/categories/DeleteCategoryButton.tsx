import type { Category } from '@fantail/domain';
import { useServices } from '../../../contexts/ServicesContext';
import { useEditorAction } from '../../../hooks/editor/useEditorAction';
import { useEditorPlaces } from '../../../hooks/editor/useEditorCatalog';
import { formatCount } from '../../../utils/formatters';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';

export function DeleteCategoryButton({ category, onDeleted }: { category: Category; onDeleted: () => void }) {
  const { editor } = useServices();
  const placeCount = useEditorPlaces().places.filter((place) => place.categoryId === category.id).length;
  const { runAction, isPending } = useEditorAction({
    sendRequest: () => editor.deleteCategory(category.id),
    successMessage: 'Category deleted',
    confirmation: {
      title: `Delete ${category.name}?`,
      message: 'It leaves Home, search and the map for everyone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    onSuccess: onDeleted,
  });

  if (placeCount > 0) {
    return (
      <Notice
        tone="info"
        iconName="information-circle"
        title={`In use by ${formatCount(placeCount, 'place')}`}
        message="To delete it, first move its places and drafts to another category."
      />
    );
  }
  return (
    <Button
      label="Delete category"
      variant="destructive"
      iconName="trash"
      isLoading={isPending}
      onPress={runAction}
    />
  );
}
