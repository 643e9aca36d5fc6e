import { useMutation } from '@tanstack/react-query';
import { useFeedback, type ConfirmationOptions } from '../../contexts/FeedbackContext';
import { useErrorToast } from '../common/useErrorToast';

interface EditorActionOptions<Input> {
  sendRequest: (input: Input) => Promise<unknown>;
  successMessage: string;
  confirmation?: ConfirmationOptions;
  /** Is not called when the component has unmounted. */
  onSuccess?: () => void;
}

interface EditorAction<Input> {
  runAction: (input: Input) => void;
  isPending: boolean;
}

/** A request that can need confirmation and whose outcome is shown in a toast. */
export function useEditorAction<Input = void>({
  sendRequest,
  successMessage,
  confirmation,
  onSuccess,
}: EditorActionOptions<Input>): EditorAction<Input> {
  const { requestConfirmation, showToast } = useFeedback();
  const { mutate, isPending } = useMutation({
    async mutationFn(input: Input) {
      await sendRequest(input);
      showToast({ message: successMessage });
    },
    onError: useErrorToast(),
  });

  async function runAction(input: Input): Promise<void> {
    if (!confirmation || (await requestConfirmation(confirmation))) mutate(input, { onSuccess });
  }

  return { runAction, isPending };
}
