import { array, object, string, type InferType } from 'yup';
import { categorySchema, PLACE_STATUSES, placeSchema } from '../catalog';
import { dateTimeField, emptySchema, revisionField, uuidField } from '../common';
import { createTextField } from './formFields';
import { placeFormSchema } from './placeForm';

/** The error code of a save that is based on an outdated version. */
export const EDIT_CONFLICT_CODE = 'aborted';

const MAX_CATEGORY_NAME_LENGTH = 30;

const editVersionSchema = object({
  /** Identifies one form, so that the server can tell that form's earlier saves from another editor's. */
  editId: uuidField,
  /** Increases with each change of the form. A save whose revision is not higher than the last is a repetition. */
  revision: revisionField,
  /** The `updatedAt` of the version that the form was opened on. Null for a new entry. */
  baseUpdatedAt: dateTimeField.nullable(),
});

export const categoryFormSchema = object({
  name: createTextField(MAX_CATEGORY_NAME_LENGTH).required('Add a name'),
  singularName: createTextField(MAX_CATEGORY_NAME_LENGTH).required('Add the singular name'),
  color: string()
    .required()
    .lowercase()
    .matches(/^#[0-9a-f]{6}$/, 'Choose a colour'),
  iconName: string()
    .required()
    .matches(/^[a-z-]{1,40}$/, 'Choose an icon'),
});

const categoryListSchema = object({ categories: array(categorySchema).required() });

export const LIST_DRAFT_PLACES = {
  name: 'listDraftPlaces',
  requestSchema: emptySchema,
  responseSchema: object({ places: array(placeSchema).required() }),
};

export const GET_LATEST_PLACE = {
  name: 'getLatestPlace',
  requestSchema: object({ placeId: uuidField }),
  responseSchema: object({ place: placeSchema.nullable().defined() }),
};

export const SAVE_PLACE = {
  name: 'savePlace',
  requestSchema: editVersionSchema.shape({
    placeId: uuidField,
    status: string().required().oneOf(PLACE_STATUSES),
    values: placeFormSchema,
  }),
  responseSchema: object({ place: placeSchema }),
};

export const DELETE_DRAFT_PLACE = {
  name: 'deleteDraftPlace',
  requestSchema: object({ placeId: uuidField, baseUpdatedAt: dateTimeField.nullable() }),
  responseSchema: emptySchema,
};

export const LIST_CATEGORIES = {
  name: 'listCategories',
  requestSchema: emptySchema,
  responseSchema: categoryListSchema,
};

export const SAVE_CATEGORY = {
  name: 'saveCategory',
  requestSchema: editVersionSchema.shape({ categoryId: uuidField, values: categoryFormSchema }),
  responseSchema: categoryListSchema,
};

export const DELETE_CATEGORY = {
  name: 'deleteCategory',
  requestSchema: object({ categoryId: uuidField }),
  responseSchema: categoryListSchema,
};

export const REORDER_CATEGORIES = {
  name: 'reorderCategories',
  requestSchema: object({ categoryIds: array(uuidField).required() }),
  responseSchema: categoryListSchema,
};

export type EditVersion = InferType<typeof editVersionSchema>;
export type CategoryFormValues = InferType<typeof categoryFormSchema>;
export type CategoryList = InferType<typeof categoryListSchema>;
export type SavePlaceRequest = InferType<typeof SAVE_PLACE.requestSchema>;
export type DeleteDraftPlaceRequest = InferType<typeof DELETE_DRAFT_PLACE.requestSchema>;
export type SaveCategoryRequest = InferType<typeof SAVE_CATEGORY.requestSchema>;
