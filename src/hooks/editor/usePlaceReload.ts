import { rebasePlaceEdit, type PlaceEdit } from '@fantail/domain';
import { useMutation } from '@tanstack/react-query';
import { PLACE_FIELDS } from '../../constants/placeFields';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../common/useErrorToast';

interface PlaceReload {
  reloadPlace: () => void;
  isReloading: boolean;
}

/** Fetches the newest version, and keeps this form's changes to the fields that the other editor did not change. */
export function usePlaceReload(getEdit: () => PlaceEdit, onReloaded: (edit: PlaceEdit) => void): PlaceReload {
  const { device, editor } = useServices();
  const { requestConfirmation, showToast } = useFeedback();

  async function mergeLatestVersion(): Promise<void> {
    const latestPlace = await editor.fetchLatestPlace(getEdit().placeId);
    const { edit, conflictingFieldNames } = rebasePlaceEdit(getEdit(), latestPlace, device.createUuid());
    const fieldLabels = conflictingFieldNames.map((name) => PLACE_FIELDS[name].label);
    const isConfirmed =
      fieldLabels.length === 0 ||
      (await requestConfirmation({
        title: 'Use their version?',
        message: `You both changed: ${fieldLabels.join(', ')}. Theirs replaces yours there, and your other changes stay.`,
        confirmLabel: 'Use theirs',
        cancelLabel: 'Not yet',
        isDestructive: true,
      }));
    if (!isConfirmed) return;

    await editor.storePlaceEdit(edit);
    onReloaded(edit);
    showToast({
      message: latestPlace ? 'You have the latest version' : 'It was deleted. Save to create it again.',
    });
  }

  const { mutate, isPending } = useMutation({ mutationFn: mergeLatestVersion, onError: useErrorToast() });
  return { reloadPlace: () => mutate(), isReloading: isPending };
}
