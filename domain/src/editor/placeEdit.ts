import isEqual from 'fast-deep-equal';
import { string, type InferType } from 'yup';
import { PLACE_STATUSES, type Place } from '../catalog';
import { SAVE_PLACE } from './catalogContracts';
import { placeFormSchema, type PlaceFormValues } from './placeForm';
import { convertPlaceToForm, EMPTY_PLACE_FORM } from './placeFormConversion';

export type PlaceFieldName = keyof PlaceFormValues;

/** A place form in progress. The `base` fields describe the version that it was opened on. */
export const placeEditSchema = SAVE_PLACE.requestSchema.shape({
  baseStatus: string().defined().oneOf(PLACE_STATUSES).nullable(),
  baseValues: placeFormSchema,
});

export type PlaceEdit = InferType<typeof placeEditSchema>;

interface RebasedEdit {
  edit: PlaceEdit;
  /** The fields that both versions changed. They have the server's value. */
  conflictingFieldNames: PlaceFieldName[];
}

export function isPlaceFieldName(name: string): name is PlaceFieldName {
  return name in EMPTY_PLACE_FORM;
}

/** `place` is null for a place that the server does not have. */
export function createPlaceEdit(placeId: string, place: Place | null, editId: string): PlaceEdit {
  const values = place ? convertPlaceToForm(place) : EMPTY_PLACE_FORM;
  return {
    placeId,
    editId,
    revision: 0,
    baseUpdatedAt: place?.updatedAt ?? null,
    baseStatus: place?.status ?? null,
    status: place?.status ?? 'draft',
    values,
    baseValues: values,
  };
}

export function hasPlaceChanges({ values, baseValues }: PlaceEdit): boolean {
  return !isEqual(values, baseValues);
}

/** Moves the changes of `edit` onto `latestPlace` with a three-way merge of each field. */
export function rebasePlaceEdit(edit: PlaceEdit, latestPlace: Place | null, editId: string): RebasedEdit {
  const { values, baseValues } = edit;
  const latestEdit = createPlaceEdit(edit.placeId, latestPlace, editId);
  if (!latestPlace) {
    // The stored photos were deleted with the place.
    const photos = values.photos.filter((photo) => photo.upload !== null);
    return { edit: { ...latestEdit, values: { ...values, photos } }, conflictingFieldNames: [] };
  }

  const mergedValues = { ...latestEdit.values };
  const conflictingFieldNames: PlaceFieldName[] = [];
  for (const name of Object.keys(EMPTY_PLACE_FORM).filter(isPlaceFieldName)) {
    if (isEqual(values[name], baseValues[name]) || isEqual(values[name], mergedValues[name])) continue;
    if (isEqual(mergedValues[name], baseValues[name])) Object.assign(mergedValues, { [name]: values[name] });
    else conflictingFieldNames.push(name);
  }
  return { edit: { ...latestEdit, values: mergedValues }, conflictingFieldNames };
}
