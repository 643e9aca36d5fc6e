import { array, boolean, mixed, number, object, string, type InferType } from 'yup';
import { coordinatesSchema, dateTimeField, httpsUrlField, uuidField } from '../common';

export const CATALOG_MANIFEST_PATH = 'catalog/manifest';

export const ACTIVITY_TYPES = [
  'walk',
  'water',
  'wildlife',
  'culture',
  'food',
  'scenic',
  'adventure',
] as const;
export const DIFFICULTIES = ['easiest', 'easy', 'intermediate', 'advanced', 'expert'] as const;
export const PLACE_STATUSES = ['draft', 'published'] as const;

export const categorySchema = object({
  id: uuidField,
  slug: string().required(),
  name: string().required(),
  singularName: string().required(),
  sortOrder: number().required().integer(),
  color: string()
    .required()
    .matches(/^#[0-9a-f]{6}$/),
  iconName: string().required(),
  updatedAt: dateTimeField,
});

const activitySchema = object({
  id: uuidField,
  title: string().required(),
  description: string().defined(),
  type: string().required().oneOf(ACTIVITY_TYPES),
  durationMinutes: number().required().integer().positive(),
  /** The published duration of a track, such as "3 hr return". Displayed instead of `durationMinutes`. */
  durationLabel: string().defined().nullable(),
  difficulty: string().defined().oneOf(DIFFICULTIES).nullable(),
  url: httpsUrlField.nullable(),
});

const articleSchema = object({
  id: uuidField,
  placeId: uuidField,
  title: string().required(),
  url: httpsUrlField,
  source: string().required(),
});

/** A `places/{id}/articles/{id}` document. `status` is copied from its place, so that rules can check it. */
export const articleDocumentSchema = articleSchema.shape({
  sortOrder: number().required().integer(),
  status: string().required().oneOf(PLACE_STATUSES),
});

const photoCreditSchema = object({
  author: string().required(),
  licenseName: string().required(),
  licenseUrl: httpsUrlField.nullable(),
  sourceUrl: httpsUrlField.nullable(),
});

/** A `places/{id}` document. Text fields can be empty, because a draft is incomplete. */
export const placeDocumentSchema = coordinatesSchema.shape({
  id: uuidField,
  slug: string().required(),
  name: string().required(),
  alternateNames: array(string().required()).required(),
  categoryId: uuidField,
  isNationalPark: boolean().required(),
  isFeatured: boolean().required(),
  region: string().defined(),
  accessPoint: coordinatesSchema.shape({ name: string().required() }).nullable().default(null),
  parentParkId: uuidField.nullable(),
  summary: string().defined(),
  description: string().defined(),
  visitDurationMinutes: number().required().integer().positive(),
  recommendedMonths: array(number().required().integer().min(1).max(12)).required(),
  safetyNote: string().defined().nullable(),
  tips: array(object({ id: uuidField, text: string().required() })).required(),
  activities: array(activitySchema).required(),
  illustrationId: string().defined().nullable(),
  photoUrls: array(string().required()).required(),
  /** `photoCredits[index]` is the credit of `photoUrls[index]`. */
  photoCredits: array(photoCreditSchema).required(),
  /** Wikimedia Commons file names that are not displayed until the catalog import has fetched their credits. */
  uncreditedCommonsFiles: array(string().required()).required(),
  status: string().required().oneOf(PLACE_STATUSES),
  updatedAt: dateTimeField,
});

/** A place document joined with its `articles` subcollection. */
export const placeSchema = placeDocumentSchema.shape({ articles: array(articleSchema).required() });

function isStringRecord(value: unknown): value is Record<string, string> {
  return (
    typeof value === 'object' &&
    value !== null &&
    Object.values(value).every((entry) => typeof entry === 'string')
  );
}

/** The `catalog/manifest` document. */
export const catalogManifestSchema = object({
  /** Maps the id of each published place to its `updatedAt`. */
  places: mixed(isStringRecord).required(),
  /** Maps the id of each category to its `updatedAt`. */
  categories: mixed(isStringRecord).required(),
});

export type Category = InferType<typeof categorySchema>;
export type Activity = InferType<typeof activitySchema>;
export type ActivityType = Activity['type'];
export type Difficulty = (typeof DIFFICULTIES)[number];
export type Article = InferType<typeof articleSchema>;
export type ArticleDocument = InferType<typeof articleDocumentSchema>;
export type PhotoCredit = InferType<typeof photoCreditSchema>;
export type PlaceDocument = InferType<typeof placeDocumentSchema>;
export type Place = InferType<typeof placeSchema>;
export type CatalogManifest = InferType<typeof catalogManifestSchema>;
