import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFeedback, type ConfirmationOptions } from '../../contexts/FeedbackContext';
import { useCloseScreen } from './useCloseScreen';

const DISCARD_CONFIRMATION: ConfirmationOptions = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before the screen closes with unsaved changes. Returns a function that closes it without asking. */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  confirmation: ConfirmationOptions = DISCARD_CONFIRMATION,
): () => void {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const closeScreen = useCloseScreen();
  const isCloseAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isCloseAllowed.current || (await requestConfirmation(confirmation))) navigation.dispatch(data.action);
  });

  return function closeWithoutConfirmation(): void {
    isCloseAllowed.current = true;
    closeScreen();
  };
}
