import { displayNameField, MAX_DISPLAY_NAME_LENGTH, type Profile } from '@fantail/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useUnsavedChangesGuard } from '../../hooks/common/useUnsavedChangesGuard';
import { useIsAddingPhotos } from '../../hooks/photos/usePhotoInput';
import { Button } from '../common/Button';
import { FormContent } from '../common/FormContent';
import { FormTextField } from '../common/FormTextField';
import { AvatarField } from './AvatarField';

const profileFormSchema = object({ displayName: displayNameField });

export function ProfileForm({ profile }: { profile: Profile }) {
  const { accounts } = useServices();
  const showError = useErrorToast();
  const isAddingPhoto = useIsAddingPhotos();
  const [avatarChange, setAvatarChange] = useState<{ photoPath: string | null } | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(profileFormSchema),
    defaultValues: { displayName: profile.displayName },
  });
  const closeScreen = useUnsavedChangesGuard(formState.isDirty || avatarChange !== null);

  async function saveProfile({ displayName }: { displayName: string }): Promise<void> {
    if (formState.isDirty) await accounts.setDisplayName(displayName);
    if (avatarChange) await accounts.setAvatar(avatarChange.photoPath);
    closeScreen();
  }

  const submitForm = () => void handleSubmit(saveProfile)().catch(showError);

  return (
    <FormContent
      footer={
        <Button
          label="Save"
          isLoading={formState.isSubmitting}
          isDisabled={isAddingPhoto}
          onPress={submitForm}
        />
      }
    >
      <AvatarField
        profile={
          avatarChange ? { ...profile, avatarUrl: null, pendingAvatarPath: avatarChange.photoPath } : profile
        }
        onChange={(photoPath) => setAvatarChange({ photoPath })}
      />
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        hint="Shown on your posts and shared trips."
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormContent>
  );
}
