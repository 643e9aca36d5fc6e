import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import type { DownloadRun } from '../../services/downloads/createDownloadService';
import {
  calculatePackProgress,
  type DownloadPack,
  type PackProgress,
} from '../../services/downloads/downloadPacks';
import { useErrorToast } from '../common/useErrorToast';
import { useIsOnline } from '../common/useIsOnline';

export interface PackDownload {
  progress: PackProgress;
  run: DownloadRun | undefined;
  startDownload: () => void;
  cancelDownload: () => void;
  deleteDownload: () => void;
}

export function usePackDownload(pack: DownloadPack): PackDownload {
  const { downloads, photoCache } = useServices();
  const { requestConfirmation, showToast } = useFeedback();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const run = useStore(downloads.store, (runs) => runs[pack.id]);
  const progress = useStore(
    photoCache.store,
    useShallow(({ index }) => calculatePackProgress(pack, index)),
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete the ${pack.title} photos?`,
      message: 'You’ll need signal to see them again. Photos that are also in another download are kept.',
      confirmLabel: 'Delete photos',
      isDestructive: true,
    });
    if (isConfirmed) await downloads.deleteDownload(pack.id);
  }

  return {
    progress,
    run,
    startDownload() {
      if (isOnline) downloads.startDownload(pack).catch(showError);
      else showToast({ message: 'You need signal to download.', isError: true });
    },
    cancelDownload: () => downloads.cancelDownload(pack.id),
    deleteDownload: () => void confirmDeletion().catch(showError),
  };
}
