import { useMutation } from '@tanstack/react-query';
import { Keyboard } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { recordUnexpectedError } from '../../services/errors';

interface FormRequest {
  /** `onSuccess` is not called when the form has closed in the meantime. */
  submitRequest: (sendRequest: () => Promise<void>, onSuccess?: () => void) => void;
  isPending: boolean;
  error: Error | null;
}

/** A form's request. Its error stays until the next attempt, for display beside the submit button. */
export function useFormRequest(): FormRequest {
  const { crashReporter } = useServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (sendRequest: () => Promise<void>) => sendRequest(),
    onMutate: () => Keyboard.dismiss(),
    onError: (requestError) => recordUnexpectedError(crashReporter, requestError),
  });
  return { submitRequest: (sendRequest, onSuccess) => mutate(sendRequest, { onSuccess }), isPending, error };
}
