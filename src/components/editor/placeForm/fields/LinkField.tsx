import type { PlaceFormValues } from '@fantail/domain';
import { useFormContext, type FieldPathByValue } from 'react-hook-form';
import { FormTextField } from '../../../common/FormTextField';

interface LinkFieldProps {
  name: FieldPathByValue<PlaceFormValues, string>;
  label: string;
}

export function LinkField(fieldProps: LinkFieldProps) {
  const { control } = useFormContext<PlaceFormValues>();
  return (
    <FormTextField
      control={control}
      placeholder="https://"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
