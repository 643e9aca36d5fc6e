import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { ScreenProps } from '../../navigation/types';
import { carSpotDetailsSchema, type CarSpotDetails } from '../../services/carSpot/carSpotSchemas';

type FormScreenProps = ScreenProps<'FindMyCar' | 'CarSpotDetails'>;

/**
 * The note is mirrored to a route parameter. The navigation state is stored while the gallery is open, so the
 * note survives when Android destroys the activity.
 */
export function useCarSpotForm({ note, photoPath }: CarSpotDetails): UseFormReturn<CarSpotDetails> {
  const navigation = useNavigation<FormScreenProps['navigation']>();
  const draftNote = useRoute<FormScreenProps['route']>().params?.draftNote;
  const form = useForm<CarSpotDetails>({
    resolver: yupResolver(carSpotDetailsSchema),
    defaultValues: { note, photoPath },
  });
  const { setValue, subscribe } = form;

  const restoreDraft = useEffectEvent(() => {
    if (draftNote !== undefined) setValue('note', draftNote, { shouldDirty: true });
  });

  useEffect(() => {
    restoreDraft();
    return subscribe({
      name: 'note',
      formState: { values: true },
      callback: ({ values }) => navigation.setParams({ draftNote: values.note }),
    });
  }, [navigation, subscribe]);

  return form;
}
