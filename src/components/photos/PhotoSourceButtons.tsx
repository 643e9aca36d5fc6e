import type { PhotoInput } from '../../hooks/photos/usePhotoInput';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

export function PhotoSourceButtons({ photoInput }: { photoInput: PhotoInput }) {
  const { openCamera, openGallery, isProcessing } = photoInput;

  return (
    <ButtonRow>
      <Button
        label="Camera"
        variant="tinted"
        iconName="camera"
        isDisabled={isProcessing}
        onPress={openCamera}
      />
      <Button
        label="Gallery"
        variant="tinted"
        iconName="images"
        isLoading={isProcessing}
        onPress={openGallery}
      />
    </ButtonRow>
  );
}
