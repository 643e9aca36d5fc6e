import { MAX_PLACE_ITEM_COUNT, type PhotoFormValues, type PlaceFormValues } from '@fantail/domain';
import { useFieldArray, type Control, type UseFieldArrayReturn } from 'react-hook-form';
import { useServices } from '../../contexts/ServicesContext';
import { createPendingPhoto } from '../../services/media/uploadPhotos';
import { useUid } from '../common/useSession';
import { type PhotoInput, usePhotoInput } from '../photos/usePhotoInput';

export interface PlacePhotos {
  fieldArray: UseFieldArrayReturn<PlaceFormValues, 'photos'>;
  photoInput: PhotoInput;
}

export function usePlacePhotos(control: Control<PlaceFormValues>, placeId: string): PlacePhotos {
  const { device } = useServices();
  const uid = useUid();
  const fieldArray = useFieldArray({ control, name: 'photos' });

  function createPhoto(path: string): PhotoFormValues {
    const upload = createPendingPhoto(device, path);
    return { url: null, upload, author: '', licenseName: '', licenseUrl: '', sourceUrl: '' };
  }

  const photoInput = usePhotoInput({
    directory: `users/${uid}/places/${placeId}`,
    maxCount: MAX_PLACE_ITEM_COUNT - fieldArray.fields.length,
    onAdd: (paths) => fieldArray.append(paths.map(createPhoto), { shouldFocus: false }),
  });
  return { fieldArray, photoInput };
}
