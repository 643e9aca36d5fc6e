import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFeedback } from '../../contexts/FeedbackContext';

/** Asks before the screen closes with unsaved changes. Returns a function that closes it without asking. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const isCloseAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldClose =
      isCloseAllowed.current ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldClose) navigation.dispatch(data.action);
  });

  return function closeScreen(): void {
    isCloseAllowed.current = true;
    navigation.goBack();
  };
}
