import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import { getErrorMessage, recordUnexpectedError, RejectionError } from '../../services/errors';

interface AccountRequest<Input> {
  sendRequest: (input: Input, callbacks?: { onSuccess: () => void }) => void;
  clearError: () => void;
  isPending: boolean;
  /** The input of the latest request. */
  input: Input | undefined;
  errorMessage: string | undefined;
  errorCode: string | undefined;
}

/** Tracks a request that needs a connection and whose error the screen shows inline. */
export function useAccountRequest<Input = void>(
  runRequest: (input: Input) => Promise<void>,
): AccountRequest<Input> {
  const { crashReporter } = useServices();
  const { mutate, reset, isPending, variables, error } = useMutation({
    mutationFn: (input: Input) => runRequest(input),
    // The input can be a sign-in secret, so it is not kept after the screen closes.
    gcTime: 0,
    onError: (requestError) => recordUnexpectedError(crashReporter, requestError),
  });
  return {
    sendRequest: mutate,
    clearError() {
      if (error) reset();
    },
    isPending,
    input: variables,
    errorMessage: error ? getErrorMessage(error) : undefined,
    errorCode: error instanceof RejectionError ? error.code : undefined,
  };
}
