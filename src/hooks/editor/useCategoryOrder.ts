import type { Category } from '@fantail/domain';
import { useState } from 'react';
import { useEditorCategories } from './useEditorCatalog';

interface CategoryOrder {
  /** In the unsaved order. A category that was created after the last move is at the end. */
  categories: Category[];
  isReordered: boolean;
  moveCategory: (index: number, targetIndex: number) => void;
  resetOrder: () => void;
}

export function useCategoryOrder(): CategoryOrder {
  const storedCategories = useEditorCategories();
  const [unsavedIds, setUnsavedIds] = useState<string[]>([]);
  const categories = [
    ...unsavedIds.flatMap((id) => storedCategories.filter((category) => category.id === id)),
    ...storedCategories.filter(({ id }) => !unsavedIds.includes(id)),
  ];

  return {
    categories,
    isReordered: categories.some((category, index) => category !== storedCategories[index]),
    moveCategory(index, targetIndex) {
      const ids = categories.map(({ id }) => id);
      const movedIds = ids.splice(index, 1);
      setUnsavedIds(ids.toSpliced(targetIndex, 0, ...movedIds));
    },
    resetOrder: () => setUnsavedIds([]),
  };
}
