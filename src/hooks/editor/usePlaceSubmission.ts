import {
  convertFormToPlace,
  createPlaceEdit,
  type Place,
  type PlaceEdit,
  type PlaceFormValues,
} from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../common/useErrorToast';
import { useFormRequest } from './useFormRequest';
import type { PlaceFormState } from './usePlaceForm';

interface SubmissionCallbacks {
  onInvalid: (title: string) => void;
  /** Receives an edit that is based on the saved version. */
  onSaved: (edit: PlaceEdit) => void;
}

export interface PlaceSubmission {
  submitPlace: (status: Place['status']) => void;
  openPreview: () => void;
  /** The status that the save in progress requests. */
  pendingStatus: Place['status'] | null;
  error: Error | null;
}

function getSuccessMessage({ name, status }: Place, baseStatus: PlaceEdit['baseStatus']): string {
  if (status === 'published')
    return baseStatus === 'published' ? 'Changes published' : `${name} is published`;
  return baseStatus === 'published' ? `${name} is unpublished` : 'Draft saved';
}

export function usePlaceSubmission(
  { form, getEdit, setTargetStatus }: PlaceFormState,
  { onInvalid, onSaved }: SubmissionCallbacks,
): PlaceSubmission {
  const { device, editor } = useServices();
  const navigation = useNavigation();
  const { requestConfirmation, showToast } = useFeedback();
  const showError = useErrorToast();
  const { submitRequest, isPending, error } = useFormRequest();
  const [submittedStatus, setSubmittedStatus] = useState<Place['status']>('draft');

  function validateForm(
    status: Place['status'],
    errorTitle: string,
    onValid: (values: PlaceFormValues) => unknown,
  ): void {
    setTargetStatus(status);
    form
      .handleSubmit(onValid, () => onInvalid(errorTitle))()
      .catch(showError);
  }

  function confirmUnpublishing(name: string): Promise<boolean> {
    return requestConfirmation({
      title: `Unpublish ${name}?`,
      message: 'It leaves search and the map, and becomes a draft. Anyone who has it on their list keeps it.',
      confirmLabel: 'Unpublish place',
      isDestructive: true,
    });
  }

  async function savePlace({ name }: PlaceFormValues): Promise<void> {
    const edit = getEdit();
    const isUnpublishing = edit.baseStatus === 'published' && edit.status === 'draft';
    if (isUnpublishing && !(await confirmUnpublishing(name))) return;
    setSubmittedStatus(edit.status);
    submitRequest(async () => {
      const place = await editor.savePlace(edit);
      showToast({ message: getSuccessMessage(place, edit.baseStatus) });
      onSaved(createPlaceEdit(place.id, place, device.createUuid()));
    });
  }

  function showPreview(values: PlaceFormValues): void {
    const place = convertFormToPlace(values, {
      id: getEdit().placeId,
      status: 'draft',
      updatedAt: new Date().toISOString(),
      photoUrls: values.photos.flatMap(({ upload, url }) =>
        upload ? device.fileStore.getUri(upload.path) : (url ?? []),
      ),
    });
    navigation.navigate('EditorPreview', { place });
  }

  return {
    submitPlace: (status) =>
      validateForm(status, status === 'published' ? 'Not ready to publish' : 'Not ready to save', savePlace),
    openPreview: () => validateForm('draft', 'Not ready to preview', showPreview),
    pendingStatus: isPending ? submittedStatus : null,
    error,
  };
}
