import { useServices } from '../../contexts/ServicesContext';
import { useCarSpotForm } from '../../hooks/carSpot/useCarSpotForm';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useUnsavedChangesGuard } from '../../hooks/common/useUnsavedChangesGuard';
import { useIsAddingPhotos } from '../../hooks/photos/usePhotoInput';
import type { CarSpot, CarSpotDetails } from '../../services/carSpot/carSpotSchemas';
import { Button } from '../common/Button';
import { FormContent } from '../common/FormContent';
import { CarSpotFields } from './CarSpotFields';

export function CarSpotDetailsForm({ spot }: { spot: CarSpot }) {
  const { carSpot } = useServices();
  const showError = useErrorToast();
  const isAddingPhoto = useIsAddingPhotos();
  const { control, handleSubmit, formState } = useCarSpotForm(spot);
  const closeScreen = useUnsavedChangesGuard(formState.isDirty);

  async function saveDetails(details: CarSpotDetails): Promise<void> {
    await carSpot.replaceSpot({ ...spot, ...details });
    closeScreen();
  }

  return (
    <FormContent
      footer={
        <Button
          label="Save"
          isDisabled={isAddingPhoto}
          isLoading={formState.isSubmitting}
          onPress={() => void handleSubmit(saveDetails)().catch(showError)}
        />
      }
    >
      <CarSpotFields control={control} />
    </FormContent>
  );
}
