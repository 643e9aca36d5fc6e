import { parseSignInInput, SIGN_IN_CODE_LENGTH, type SignInInput } from '@fantail/domain';
import { useController, useForm } from 'react-hook-form';
import { useServices } from '../../contexts/ServicesContext';
import { useAccountRequest } from '../../hooks/accounts/useAccountRequest';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

export function LinkOrCodeForm({ email }: { email: string }) {
  const { accounts } = useServices();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { text: '' } });
  const { field, fieldState } = useController({ control, name: 'text' });
  const request = useAccountRequest((input: SignInInput) =>
    input.type === 'link'
      ? accounts.signInWithLink(email, input.oobCode)
      : accounts.signInWithCode(email, input.code),
  );

  const submitForm = handleSubmit(({ text }) => {
    const input = parseSignInInput(text);
    if (!input)
      setError('text', {
        message: `Paste the whole link, or type all ${SIGN_IN_CODE_LENGTH} digits of the code`,
      });
    else if (!request.isPending) request.sendRequest(input);
  });

  function changeText(text: string): void {
    request.clearError();
    field.onChange(text);
  }

  return (
    <>
      <TextField
        label="Link or code"
        placeholder="Paste or type it here"
        hint="On another device, the link gives you a code."
        errorMessage={fieldState.error?.message ?? request.errorMessage}
        value={field.value}
        onChangeText={changeText}
        keyboardType="numbers-and-punctuation"
        autoComplete="one-time-code"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label="Sign in" isLoading={request.isPending} onPress={submitForm} />
    </>
  );
}
