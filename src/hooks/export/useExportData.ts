import { useMutation } from '@tanstack/react-query';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { isNetworkError } from '../../services/errors';
import { fetchAccountData } from '../../services/export/fetchAccountData';
import { shareDataExport } from '../../services/export/shareDataExport';
import { useErrorToast } from '../common/useErrorToast';

/** Returns a function that shares all of the user's data. Without a connection it offers a partial export. */
export function useExportData(): () => void {
  const services = useServices();
  const { showToast, requestConfirmation } = useFeedback();
  const showError = useErrorToast();

  async function exportData(): Promise<void> {
    const uid = services.session.requireUid();
    const accountData = await fetchAccountData(services, uid).catch((error: unknown) => {
      if (isNetworkError(error)) return null;
      throw error;
    });
    const shouldShare =
      accountData !== null ||
      (await requestConfirmation({
        title: 'A full export needs signal',
        message:
          'For now you can export your list, route plan, car spot, drafts and unsent changes. Your profile, posts, trips and blocked users won’t be in it.',
        confirmLabel: 'Export part of my data',
        cancelLabel: 'Not now',
      }));
    if (shouldShare) await shareDataExport(services, uid, accountData);
  }

  const { mutate, isPending } = useMutation({ mutationFn: exportData, onError: showError });

  return () => {
    showToast({ message: 'Gathering your data…' });
    if (!isPending) mutate();
  };
}
