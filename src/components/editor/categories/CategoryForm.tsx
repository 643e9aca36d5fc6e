import { CATEGORY_COLORS, categoryFormSchema, type Category, type CategoryFormValues } from '@fantail/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useUnsavedChangesGuard } from '../../../hooks/common/useUnsavedChangesGuard';
import { useFormRequest } from '../../../hooks/editor/useFormRequest';
import { Button } from '../../common/Button';
import { FormContent } from '../../common/FormContent';
import { FormTextField } from '../../common/FormTextField';
import { SaveFooter } from '../SaveFooter';
import { CategoryAppearanceFields } from './CategoryAppearanceFields';
import { DeleteCategoryButton } from './DeleteCategoryButton';

const NEW_CATEGORY_VALUES = {
  name: '',
  singularName: '',
  color: CATEGORY_COLORS[0].value,
  iconName: 'location',
};

interface CategoryFormProps {
  /** Null for a new category. */
  category: Category | null;
  isReloading: boolean;
  onReload: () => void;
}

export function CategoryForm({ category, ...reloadProps }: CategoryFormProps) {
  const { device, editor } = useServices();
  const { showToast } = useFeedback();
  const [ids] = useState(() => ({
    editId: device.createUuid(),
    categoryId: category?.id ?? device.createUuid(),
  }));
  const {
    control,
    handleSubmit,
    formState: { isDirty, submitCount },
  } = useForm<CategoryFormValues>({
    resolver: yupResolver(categoryFormSchema),
    defaultValues: categoryFormSchema.cast(category ?? NEW_CATEGORY_VALUES, { stripUnknown: true }),
  });
  const { submitRequest, isPending, error } = useFormRequest();
  const closeScreen = useUnsavedChangesGuard(isDirty);

  function saveCategory(values: CategoryFormValues): void {
    submitRequest(async () => {
      await editor.saveCategory({
        ...ids,
        revision: submitCount,
        baseUpdatedAt: category?.updatedAt ?? null,
        values,
      });
      showToast({ message: 'Category saved' });
    }, closeScreen);
  }

  return (
    <FormContent
      footer={
        <SaveFooter error={error} {...reloadProps}>
          <Button label="Save category" isLoading={isPending} onPress={handleSubmit(saveCategory)} />
        </SaveFooter>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Hot Pools"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="singularName"
        label="Singular name"
        placeholder="Hot pool"
        hint="Shown on each place in the category."
      />
      <CategoryAppearanceFields control={control} />
      {category && <DeleteCategoryButton category={category} onDeleted={closeScreen} />}
    </FormContent>
  );
}
