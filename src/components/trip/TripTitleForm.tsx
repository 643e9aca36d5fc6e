import { MAX_TRIP_TITLE_LENGTH, tripTitleField } from '@fantail/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useUnsavedChangesGuard } from '../../hooks/common/useUnsavedChangesGuard';
import { Button } from '../common/Button';
import { FormContent } from '../common/FormContent';
import { FormTextField } from '../common/FormTextField';

const titleFormSchema = object({ title: tripTitleField });

interface TripTitleFormProps extends PropsWithChildren {
  initialTitle?: string;
  submitLabel: string;
  isDisabled?: boolean;
  shouldCloseOnSave?: boolean;
  onSave: (title: string) => Promise<unknown>;
}

/** `children` follow the title field. */
export function TripTitleForm({
  initialTitle = '',
  submitLabel,
  isDisabled,
  shouldCloseOnSave = true,
  onSave,
  children,
}: TripTitleFormProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(titleFormSchema),
    defaultValues: { title: initialTitle },
  });
  const saveMutation = useMutation({ mutationFn: onSave, onError: useErrorToast() });
  const closeScreen = useUnsavedChangesGuard(formState.isDirty);
  const submitTitle = handleSubmit(({ title }) => {
    if (isDisabled || saveMutation.isPending) return;
    saveMutation.mutate(title, { onSuccess: shouldCloseOnSave ? closeScreen : undefined });
  });

  return (
    <FormContent
      footer={
        <Button
          label={submitLabel}
          isLoading={saveMutation.isPending}
          isDisabled={isDisabled}
          onPress={() => void submitTitle()}
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label="Trip name"
        placeholder="Summer in the south"
        hint="Your followers see this."
        characterLimit={MAX_TRIP_TITLE_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => void submitTitle()}
        autoFocus={!isDisabled}
      />
      {children}
    </FormContent>
  );
}
