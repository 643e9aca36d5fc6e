import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { formatMegabytes } from '../../services/downloads/describeDownload';
import {
  MAX_VIEWED_PHOTO_BYTES,
  selectViewedPhotos,
  sumByteCounts,
  type PhotoIndex,
} from '../../services/photoCache/photoIndex';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/RowGroup';

export function ViewedPhotosRow({ index }: { index: PhotoIndex }) {
  const { photoCache } = useServices();
  const { requestConfirmation } = useFeedback();
  const showError = useErrorToast();
  const byteCount = sumByteCounts(selectViewedPhotos(index));

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear viewed photos?',
      message: 'Photos you’ve looked at will need signal again. Your downloads and your own photos are kept.',
      confirmLabel: 'Clear photos',
      isDestructive: true,
    });
    if (isConfirmed) await photoCache.deleteViewedPhotos();
  }

  if (byteCount === 0) return null;
  return (
    <RowGroup>
      <MenuRow
        title="Clear viewed photos"
        subtitle={`${formatMegabytes(byteCount)} kept automatically, up to ${formatMegabytes(MAX_VIEWED_PHOTO_BYTES)}`}
        iconName="eye"
        tone="neutral"
        trailing={null}
        onPress={() => void confirmDeletion().catch(showError)}
      />
    </RowGroup>
  );
}
