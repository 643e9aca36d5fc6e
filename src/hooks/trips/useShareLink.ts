import { getShareUrl, type Trip } from '@fantail/domain';
import { useMutation } from '@tanstack/react-query';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../common/useErrorToast';

export interface ShareLink {
  url: string;
  isReplacing: boolean;
  copyLink: () => void;
  shareLink: () => void;
  /** Asks for confirmation first. */
  replaceLink: () => Promise<void>;
}

export function useShareLink(trip: Trip): ShareLink {
  const { config, device, trips } = useServices();
  const { showToast, requestConfirmation } = useFeedback();
  const showError = useErrorToast();
  const url = getShareUrl(config.pagesBaseUrl, trip.shareToken);
  const rotateMutation = useMutation({
    mutationFn: () => trips.rotateShareToken(trip),
    onSuccess: () => showToast({ message: 'Your new link is ready. The old one no longer works.' }),
    onError: showError,
  });

  return {
    url,
    isReplacing: rotateMutation.isPending,
    copyLink: () =>
      void device.system.copyText(url).then(() => showToast({ message: 'Link copied' }), showError),
    shareLink: () => void device.system.shareText(`Follow my trip, “${trip.title}”: ${url}`).catch(showError),
    async replaceLink() {
      const isConfirmed = await requestConfirmation({
        title: 'Replace your link?',
        message:
          'The current link stops working for everyone. You’ll need to send the new one to your followers.',
        confirmLabel: 'Make a new link',
      });
      if (isConfirmed) rotateMutation.mutate();
    },
  };
}
