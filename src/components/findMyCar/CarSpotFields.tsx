import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MAX_CAR_NOTE_LENGTH, type CarSpotDetails } from '../../services/carSpot/carSpotSchemas';
import { FormTextField } from '../common/FormTextField';
import { PhotoField } from '../photos/PhotoField';

export function CarSpotFields({ control }: { control: Control<CarSpotDetails> }) {
  const { value: photoPath, onChange: setPhotoPath } = useController({ control, name: 'photoPath' }).field;
  return (
    <>
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Far end, by the track sign"
        hint="Your spot never leaves this phone."
        characterLimit={MAX_CAR_NOTE_LENGTH}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={styles.note}
      />
      <PhotoField
        label="Photo (optional)"
        directory="device/carSpot"
        maxCount={1}
        paths={photoPath === null ? [] : [photoPath]}
        onChange={([path]) => setPhotoPath(path ?? null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 68 } });
