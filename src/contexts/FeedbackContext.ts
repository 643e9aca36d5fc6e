import { createContext, use } from 'react';

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Feedback {
  showToast: (options: ToastOptions) => void;
  /** Opens a sheet, and resolves with true when the user confirms. */
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('useFeedback requires a FeedbackProvider ancestor');
  return feedback;
}
