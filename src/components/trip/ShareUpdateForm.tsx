import { MAX_TRIP_EVENT_TEXT_LENGTH, tripUpdateTextField, type Trip } from '@fantail/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useUnsavedChangesGuard } from '../../hooks/common/useUnsavedChangesGuard';
import { useIsAddingPhotos } from '../../hooks/photos/usePhotoInput';
import { updateDraftSchema, type UpdateDraft } from '../../services/trips/updateDraftQuery';
import { Button } from '../common/Button';
import { FormContent } from '../common/FormContent';
import { FormTextField } from '../common/FormTextField';
import { Notice } from '../common/Notice';
import { PhotoField } from '../photos/PhotoField';
import { UpdatePlaceField } from './UpdatePlaceField';

const updateFormSchema = updateDraftSchema.shape({ text: tripUpdateTextField });

interface ShareUpdateFormProps {
  trip: Trip;
  placeId: string | undefined;
  draft: UpdateDraft | null;
  onDraftChange: (draft: UpdateDraft) => void;
  onRemovePlace: () => void;
}

export function ShareUpdateForm({
  trip,
  placeId,
  draft,
  onDraftChange,
  onRemovePlace,
}: ShareUpdateFormProps) {
  const { trips } = useServices();
  const { showToast } = useFeedback();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const isAddingPhoto = useIsAddingPhotos();
  const { control, handleSubmit, formState, subscribe } = useForm({
    resolver: yupResolver(updateFormSchema),
    defaultValues: draft ?? { text: '', photoPaths: [] },
  });
  const { value: paths, onChange: setPaths } = useController({ control, name: 'photoPaths' }).field;
  const closeScreen = useUnsavedChangesGuard(formState.isDirty || Boolean(draft?.text) || paths.length > 0);

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onDraftChange({ ...values }) }),
    [subscribe, onDraftChange],
  );

  async function shareUpdate({ text, photoPaths }: UpdateDraft): Promise<void> {
    await trips.events.shareUpdate({ tripId: trip.id, text, placeId, photoPath: photoPaths[0] });
    showToast({
      message: isOnline ? `Update added to ${trip.title}` : 'Saved. It will be sent when you have signal.',
    });
    closeScreen();
  }

  return (
    <FormContent
      footer={
        <Button
          label="Share with followers"
          iconName="paper-plane"
          isLoading={formState.isSubmitting}
          isDisabled={isAddingPhoto || formState.isSubmitSuccessful}
          onPress={() => void handleSubmit(shareUpdate)().catch(showError)}
        />
      }
    >
      {!trip.active && (
        <Notice
          title="This trip has stopped"
          message="Your update will be kept in Past trips, for you only."
        />
      )}
      <FormTextField
        control={control}
        name="text"
        label="What’s happening?"
        placeholder="Made it to the hut. Sore feet, huge views."
        characterLimit={MAX_TRIP_EVENT_TEXT_LENGTH}
        multiline
      />
      <PhotoField
        paths={paths}
        onChange={setPaths}
        directory={`users/${trip.userId}/tripUpdates`}
        maxCount={1}
        label="Photo (optional)"
      />
      <UpdatePlaceField placeId={placeId} onRemove={onRemovePlace} />
      {!isOnline && (
        <Notice
          tone="info"
          iconName="cloud-offline"
          message="No signal? Share it anyway. It will be sent when you’re back in range."
        />
      )}
    </FormContent>
  );
}
