import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { EditorCategoryRow } from '../../components/editor/categories/EditorCategoryRow';
import { MoveButtons } from '../../components/editor/MoveButtons';
import { useServices } from '../../contexts/ServicesContext';
import { useUnsavedChangesGuard } from '../../hooks/common/useUnsavedChangesGuard';
import { useCategoryOrder } from '../../hooks/editor/useCategoryOrder';
import { useEditorAction } from '../../hooks/editor/useEditorAction';
import { useEditorPlaces } from '../../hooks/editor/useEditorCatalog';
import type { ScreenProps } from '../../navigation/types';

export function EditorCategoriesScreen({ navigation }: ScreenProps<'EditorCategories'>) {
  const { editor } = useServices();
  const { places } = useEditorPlaces();
  const { categories, isReordered, moveCategory, resetOrder } = useCategoryOrder();
  const saveAction = useEditorAction({
    sendRequest: () => editor.reorderCategories(categories.map(({ id }) => id)),
    successMessage: 'Order saved',
    onSuccess: resetOrder,
  });
  useUnsavedChangesGuard(isReordered);

  return (
    <Screen>
      <ScreenHeader title="Categories" subtitle="In the order travellers see them" />
      <ScrollContent>
        {categories.map((category, index) => (
          <EditorCategoryRow
            key={category.id}
            category={category}
            placeCount={places.filter((place) => place.categoryId === category.id).length}
          >
            <MoveButtons
              itemName={category.name}
              index={index}
              itemCount={categories.length}
              onMove={moveCategory}
            />
          </EditorCategoryRow>
        ))}
      </ScrollContent>
      <BottomBar>
        {isReordered ? (
          <ButtonRow>
            <Button label="Reset" variant="tinted" onPress={resetOrder} />
            <Button label="Save order" isLoading={saveAction.isPending} onPress={saveAction.runAction} />
          </ButtonRow>
        ) : (
          <Button
            label="New category"
            iconName="add"
            onPress={() => navigation.navigate('EditorCategory', { category: null })}
          />
        )}
      </BottomBar>
    </Screen>
  );
}
