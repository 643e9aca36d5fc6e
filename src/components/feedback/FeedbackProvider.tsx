import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useMemo, useState, type PropsWithChildren } from 'react';
import { FeedbackContext, type Feedback, type ToastOptions } from '../../contexts/FeedbackContext';
import { ConfirmationSheet, type ConfirmationSheetProps } from './ConfirmationSheet';
import { ScreenLayer } from './ScreenLayer';
import { Toast } from './Toast';

interface ConfirmationRequest {
  key: number;
  props: ConfirmationSheetProps;
}

/** Hosts sheets and toasts above the screens. */
export function FeedbackProvider({ children }: PropsWithChildren) {
  const [toastOptions, setToastOptions] = useState<ToastOptions | null>(null);
  const [confirmation, setConfirmation] = useState<ConfirmationRequest | null>(null);
  const dismissToast = useCallback(() => setToastOptions(null), []);

  const feedback = useMemo<Feedback>(
    () => ({
      showToast: setToastOptions,
      requestConfirmation: (options) =>
        new Promise((resolve) => {
          setToastOptions(null);
          setConfirmation((previous) => ({
            key: (previous?.key ?? 0) + 1,
            props: { ...options, onAnswer: resolve },
          }));
        }),
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      <BottomSheetModalProvider>
        <ScreenLayer>{children}</ScreenLayer>
        {confirmation && <ConfirmationSheet key={confirmation.key} {...confirmation.props} />}
      </BottomSheetModalProvider>
      {toastOptions && <Toast options={toastOptions} onDismiss={dismissToast} />}
    </FeedbackContext>
  );
}
