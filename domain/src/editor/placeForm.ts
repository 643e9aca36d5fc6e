import { array, boolean, number, object, string, type InferType } from 'yup';
import { ACTIVITY_TYPES, DIFFICULTIES, PLACE_REGIONS } from '../catalog';
import { uuidField } from '../common';
import { pendingPhotoSchema } from '../media';
import {
  coordinatesTextField,
  createTextField,
  durationTextField,
  linkField,
  referenceField,
} from './formFields';

export const MAX_PLACE_SUMMARY_LENGTH = 100;
export const MAX_PLACE_DESCRIPTION_LENGTH = 2000;
/** Applies to a tip, a safety note and an activity's description. */
export const MAX_PLACE_NOTE_LENGTH = 400;
/** Applies separately to photos, tips, activities and articles. */
export const MAX_PLACE_ITEM_COUNT = 20;

const MAX_TITLE_LENGTH = 80;
const COUNT_MESSAGE = `Keep it to ${MAX_PLACE_ITEM_COUNT} entries`;
const UNIQUE_ID_TEST = {
  name: 'uniqueIds',
  message: '${path} must have unique ids',
  test: (items: ({ id: string } | null)[] = []) =>
    new Set(items.map((item) => item?.id)).size === items.length,
};

const photoFormSchema = object({
  /** The address of a photo that the place already has. Null when `upload` is set. */
  url: string().defined().nullable(),
  upload: pendingPhotoSchema.nullable().default(null),
  author: createTextField(200).required('Name the photographer'),
  licenseName: createTextField(MAX_TITLE_LENGTH).required('Name the licence'),
  licenseUrl: linkField,
  sourceUrl: linkField,
});

const tipFormSchema = object({
  id: uuidField,
  text: createTextField(MAX_PLACE_NOTE_LENGTH).required('Write the tip or remove it'),
});

const activityFormSchema = object({
  id: uuidField,
  title: createTextField(MAX_TITLE_LENGTH).required('Add a title'),
  description: createTextField(MAX_PLACE_NOTE_LENGTH),
  type: string().required().oneOf(ACTIVITY_TYPES),
  duration: durationTextField.required('Say how long it takes'),
  durationLabel: createTextField(40),
  difficulty: string().defined().oneOf(DIFFICULTIES).nullable(),
  url: linkField,
});

const articleFormSchema = object({
  id: uuidField,
  title: createTextField(120).required('Add a title'),
  url: linkField.required('Add the link'),
  source: createTextField(MAX_TITLE_LENGTH).required('Name the publisher'),
});

const summaryField = createTextField(MAX_PLACE_SUMMARY_LENGTH);
const descriptionField = createTextField(MAX_PLACE_DESCRIPTION_LENGTH);
const regionField = string()
  .defined()
  .oneOf(['', ...PLACE_REGIONS], 'Choose a region');
const tipsField = array(tipFormSchema)
  .required()
  .max(MAX_PLACE_ITEM_COUNT, COUNT_MESSAGE)
  .test(UNIQUE_ID_TEST);
const activitiesField = array(activityFormSchema)
  .required()
  .max(MAX_PLACE_ITEM_COUNT, COUNT_MESSAGE)
  .test(UNIQUE_ID_TEST);

/** The rules of a draft, for the form and the server. Values are the text that the editor entered. */
export const placeFormSchema = object({
  name: createTextField(MAX_TITLE_LENGTH).required('Add a name'),
  /** Comma-separated. */
  alternateNames: createTextField(300),
  categoryId: referenceField.required('Choose a category'),
  summary: summaryField,
  description: descriptionField,
  isNationalPark: boolean().required(),
  isFeatured: boolean().required(),
  coordinates: coordinatesTextField.required('Set the coordinates'),
  region: regionField,
  parentParkId: uuidField.nullable(),
  accessPointName: createTextField(MAX_TITLE_LENGTH).test(
    'paired',
    'Name the access point',
    (name, { parent }) => Boolean(name) || !parent.accessPointCoordinates,
  ),
  accessPointCoordinates: coordinatesTextField.test(
    'paired',
    'Set the access point’s coordinates',
    (text, { parent }) => Boolean(text) || !parent.accessPointName,
  ),
  visitDuration: durationTextField.required('Say how much time to allow'),
  recommendedMonths: array(number().required().integer().min(1).max(12)).required().max(12),
  safetyNote: createTextField(MAX_PLACE_NOTE_LENGTH),
  illustrationId: string()
    .defined()
    .matches(/^[a-z0-9-]{1,80}$/)
    .nullable(),
  photos: array(photoFormSchema).required().max(MAX_PLACE_ITEM_COUNT, COUNT_MESSAGE),
  tips: tipsField,
  activities: activitiesField,
  articles: array(articleFormSchema).required().max(MAX_PLACE_ITEM_COUNT, COUNT_MESSAGE).test(UNIQUE_ID_TEST),
});

/** Also requires the fields that only a draft can leave empty. */
export const publishablePlaceFormSchema = placeFormSchema.shape({
  summary: summaryField.required('Add a summary'),
  description: descriptionField.required('Add a description'),
  region: regionField.required('Choose a region'),
  tips: tipsField.min(1, 'Add at least one tip'),
  activities: activitiesField.min(1, 'Add at least one thing to do'),
});

export type PlaceFormValues = InferType<typeof placeFormSchema>;
export type PhotoFormValues = InferType<typeof photoFormSchema>;
