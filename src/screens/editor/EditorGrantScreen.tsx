import { SET_USER_ROLE, type SetUserRoleRequest } from '@fantail/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/common/Button';
import { FieldError } from '../../components/common/FieldError';
import { FormContent } from '../../components/common/FormContent';
import { FormTextField } from '../../components/common/FormTextField';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useUnsavedChangesGuard } from '../../hooks/common/useUnsavedChangesGuard';
import { useFormRequest } from '../../hooks/editor/useFormRequest';
import { getErrorMessage } from '../../services/errors';

export function EditorGrantScreen() {
  const { editor } = useServices();
  const { showToast } = useFeedback();
  const { control, handleSubmit, formState } = useForm<SetUserRoleRequest>({
    resolver: yupResolver(SET_USER_ROLE.requestSchema),
    defaultValues: { email: '', role: 'editor' },
  });
  const { submitRequest, isPending, error } = useFormRequest();
  const closeScreen = useUnsavedChangesGuard(formState.isDirty);

  function grantRole(request: SetUserRoleRequest): void {
    submitRequest(async () => {
      await editor.setUserRole(request);
      showToast({ message: `${request.email} is now an editor` });
    }, closeScreen);
  }

  return (
    <Screen>
      <ScreenHeader title="Add an editor" subtitle="They need a Fantail account first" backKind="close" />
      <FormContent
        footer={<Button label="Make editor" isLoading={isPending} onPress={handleSubmit(grantRole)} />}
      >
        <FormTextField
          control={control}
          name="email"
          label="Email address"
          hint="The address they sign in with."
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
        {error && <FieldError message={getErrorMessage(error)} />}
        <Notice
          tone="info"
          iconName="key"
          title="Editors can change everything"
          message="They can publish and unpublish places, moderate posts, and add or remove other editors."
        />
      </FormContent>
    </Screen>
  );
}
