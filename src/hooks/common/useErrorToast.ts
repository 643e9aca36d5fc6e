import { useCallback } from 'react';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { getErrorMessage, recordUnexpectedError } from '../../services/errors';

/** Returns a function that shows an error to the user, and reports it when it is unexpected. */
export function useErrorToast(): (error: unknown) => void {
  const { crashReporter } = useServices();
  const { showToast } = useFeedback();
  return useCallback(
    (error) => {
      recordUnexpectedError(crashReporter, error);
      showToast({ message: getErrorMessage(error), isError: true });
    },
    [crashReporter, showToast],
  );
}
