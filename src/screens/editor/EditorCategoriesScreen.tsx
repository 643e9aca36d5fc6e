import { useState } from 'react';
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
import { useEditorAction } from '../../hooks/editor/useEditorAction';
import { useEditorCategories, useEditorPlaces } from '../../hooks/editor/useEditorCatalog';
import type { ScreenProps } from '../../navigation/types';

export function EditorCategoriesScreen({ navigation }: ScreenProps<'EditorCategories'>) {
  const { editor } = useServices();
  const { places } = useEditorPlaces();
  const storedCategories = useEditorCategories();
  const [reorderedIds, setReorderedIds] = useState<string[]>([]);
  const orderedIds = new Set([...reorderedIds, ...storedCategories.map(({ id }) => id)]);
  const categories = [...orderedIds].flatMap(
    (id) => storedCategories.find((category) => category.id === id) ?? [],
  );
  const isReordered = categories.some((category, index) => category !== storedCategories[index]);
  const saveAction = useEditorAction({
    sendRequest: () => editor.reorderCategories(reorderedIds),
    successMessage: 'Order saved',
    onSuccess: () => setReorderedIds([]),
  });
  useUnsavedChangesGuard(isReordered);

  function moveCategory(index: number, targetIndex: number): void {
    const ids = categories.map(({ id }) => id);
    ids.splice(targetIndex, 0, ...ids.splice(index, 1));
    setReorderedIds(ids);
  }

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
            <Button label="Reset" variant="tinted" onPress={() => setReorderedIds([])} />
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
