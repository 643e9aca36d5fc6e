import { emailField } from '@fantail/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { object } from 'yup';
import { useStoredValue } from '../../hooks/common/useStoredValue';
import { EMAIL_LINK_REQUEST_QUERY } from '../../services/accounts/emailLinkRequest';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';

const emailFormSchema = object({ email: emailField });

interface EmailFormProps {
  /** Defaults to the address that the last link was sent to. */
  initialEmail?: string;
  submitLabel: string;
  isLoading: boolean;
  isDisabled?: boolean;
  onSubmit: (email: string) => void;
}

export function EmailForm({ initialEmail, submitLabel, isLoading, isDisabled, onSubmit }: EmailFormProps) {
  const linkRequest = useStoredValue(EMAIL_LINK_REQUEST_QUERY);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(emailFormSchema),
    values: { email: initialEmail ?? linkRequest?.email ?? '' },
  });
  const submitForm = handleSubmit(({ email }) => {
    Keyboard.dismiss();
    if (!isLoading && !isDisabled) onSubmit(email);
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="Email address"
        isLabelHidden
        iconName="mail-outline"
        placeholder="Email address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={submitLabel} isLoading={isLoading} isDisabled={isDisabled} onPress={submitForm} />
    </>
  );
}
