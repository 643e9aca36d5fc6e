import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { CategoryForm } from '../../components/editor/categories/CategoryForm';
import { useServices } from '../../contexts/ServicesContext';
import { useEditorAction } from '../../hooks/editor/useEditorAction';
import { useEditorQueries } from '../../hooks/editor/useEditorQueries';
import type { ScreenProps } from '../../navigation/types';
import { RejectionError } from '../../services/errors';

export function EditorCategoryScreen({ navigation, route }: ScreenProps<'EditorCategory'>) {
  const { category } = route.params;
  const { queryStore } = useServices();
  const queries = useEditorQueries();

  async function reloadCategory(): Promise<void> {
    const categories = await queryStore.refreshValue(queries.categories);
    const latestCategory = categories.find(({ id }) => id === category?.id);
    if (!latestCategory) throw new RejectionError('Another editor has deleted this category.');
    navigation.setParams({ category: latestCategory });
  }

  const { runAction, isPending } = useEditorAction({
    sendRequest: reloadCategory,
    successMessage: 'You have the latest version',
    confirmation: {
      title: 'Use their version?',
      message: 'It replaces what you entered here.',
      confirmLabel: 'Use theirs',
      isDestructive: true,
    },
  });

  return (
    <Screen>
      <ScreenHeader
        title={category ? 'Edit category' : 'New category'}
        subtitle="Travellers see it as soon as you save"
        backKind="close"
      />
      <CategoryForm
        key={category?.updatedAt}
        category={category}
        isReloading={isPending}
        onReload={runAction}
      />
    </Screen>
  );
}
