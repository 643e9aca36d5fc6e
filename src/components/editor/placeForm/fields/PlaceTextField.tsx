import type { PlaceFieldName, PlaceFormValues } from '@fantail/domain';
import { useFormContext, type FieldPathByValue } from 'react-hook-form';
import { PLACE_FIELDS } from '../../../../constants/placeFields';
import { FormTextField } from '../../../common/FormTextField';
import type { TextFieldProps } from '../../../common/TextField';

interface PlaceTextFieldProps extends Omit<TextFieldProps, 'label'> {
  name: PlaceFieldName & FieldPathByValue<PlaceFormValues, string>;
}

export function PlaceTextField({ name, ...textFieldProps }: PlaceTextFieldProps) {
  const { control } = useFormContext<PlaceFormValues>();
  return <FormTextField control={control} name={name} label={PLACE_FIELDS[name].label} {...textFieldProps} />;
}
