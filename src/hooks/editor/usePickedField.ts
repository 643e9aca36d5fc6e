import type { PlaceFormValues } from '@fantail/domain';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { ScreenProps } from '../../navigation/types';

/** Applies the value that the map or illustration screen returned in the route's parameters. */
export function usePickedField({ setValue }: UseFormReturn<PlaceFormValues>): void {
  const navigation = useNavigation<ScreenProps<'EditorPlace'>['navigation']>();
  const { pickedField } = useRoute<ScreenProps<'EditorPlace'>['route']>().params;

  useEffect(() => {
    if (!pickedField) return;
    setValue(pickedField.name, pickedField.value, { shouldValidate: true });
    navigation.setParams({ pickedField: undefined });
  }, [pickedField, setValue, navigation]);
}
