import {
  getNextRevision,
  hasPlaceChanges,
  placeFormSchema,
  publishablePlaceFormSchema,
  type Place,
  type PlaceEdit,
  type PlaceFormValues,
} from '@fantail/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { createStore, useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../common/useErrorToast';

const RESOLVERS: Record<Place['status'], Resolver<PlaceFormValues>> = {
  draft: yupResolver(placeFormSchema),
  published: yupResolver(publishablePlaceFormSchema),
};

export interface PlaceFormState {
  form: UseFormReturn<PlaceFormValues>;
  hasChanges: boolean;
  getEdit: () => PlaceEdit;
  /** Sets the status that the next save requests, which selects the validation rules. */
  setTargetStatus: (status: Place['status']) => void;
}

/** The place form. Every change is stored on the device, so that the form survives the app being killed. */
export function usePlaceForm(initialEdit: PlaceEdit): PlaceFormState {
  const { editor } = useServices();
  const showError = useErrorToast();
  const [editStore] = useState(() => createStore(() => initialEdit));
  const form = useForm<PlaceFormValues>({
    defaultValues: initialEdit.values,
    mode: 'onTouched',
    resolver: (...parameters) => RESOLVERS[editStore.getState().status](...parameters),
    // The errors are listed in a sheet, which the keyboard would cover.
    shouldFocusError: false,
  });

  function updateEdit(changes: Partial<PlaceEdit>): void {
    editStore.setState(({ revision }) => ({ ...changes, revision: getNextRevision(revision, new Date()) }));
    editor.storePlaceEdit(editStore.getState()).catch(showError);
  }

  const storeValues = useEffectEvent((values: PlaceFormValues) => {
    // react-hook-form mutates its values, so the edit holds a copy.
    const valuesJson = JSON.stringify(values);
    if (valuesJson !== JSON.stringify(editStore.getState().values))
      updateEdit({ values: JSON.parse(valuesJson) });
  });

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => storeValues(values) }),
    [form],
  );

  return {
    form,
    hasChanges: useStore(editStore, hasPlaceChanges),
    getEdit: editStore.getState,
    setTargetStatus(status) {
      if (status !== editStore.getState().status) updateEdit({ status });
    },
  };
}
