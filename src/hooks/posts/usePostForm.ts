import { postContentSchema, type PostContent } from '@fantail/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useErrorToast } from '../common/useErrorToast';

interface PostForm extends UseFormReturn<PostContent> {
  /** Validates the form and calls `saveContent`, unless an earlier call is running or has succeeded. */
  submitOnce: (saveContent: (content: PostContent) => Promise<void>) => void;
}

/** An invalid text field gets the focus. The keyboard can cover the error of any other field. */
function revealErrors(errors: FieldErrors<PostContent>): void {
  if (!errors.text) Keyboard.dismiss();
}

export function usePostForm(defaultValues: PostContent): PostForm {
  const showError = useErrorToast();
  const form = useForm<PostContent>({ resolver: yupResolver(postContentSchema), defaultValues });
  // The button stays on screen while the form closes, so a second tap would save a second post.
  const isSubmitted = useRef(false);

  function submitOnce(saveContent: (content: PostContent) => Promise<void>): void {
    const submitForm = form.handleSubmit(async (content) => {
      if (isSubmitted.current) return;
      isSubmitted.current = true;
      await saveContent(content);
    }, revealErrors);
    submitForm().catch((error: unknown) => {
      isSubmitted.current = false;
      showError(error);
    });
  }

  return { ...form, submitOnce };
}
