import { number, object, string, type InferType } from 'yup';

const MAX_URL_LENGTH = 2000;

export const uuidField = string()
  .required()
  .matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, '${path} must be a lowercase UUID');

/** A Firebase Authentication uid. The pattern excludes "/", so the value is safe in a document path. */
export const uidField = string()
  .required()
  .matches(/^[\w-]{1,128}$/, '${path} must be a user id');

/** An instant in the format of `Date.toISOString()`, in which lexical order is chronological order. */
export const dateTimeField = string()
  .required()
  .matches(/^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/, '${path} must be an ISO 8601 UTC timestamp');

/** A New Zealand calendar date in the format YYYY-MM-DD. */
export const dateField = string()
  .required()
  .matches(
    /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/,
    '${path} must be a date in the format YYYY-MM-DD',
  );

const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#@]+\.[^\s/?#@]+([/?#]\S*)?$/i;

export const httpsUrlField = string()
  .required('Enter a link')
  .max(MAX_URL_LENGTH, `Keep the link to ${MAX_URL_LENGTH} characters`)
  .matches(HTTPS_URL_PATTERN, 'Enter a link that starts with https://');

export function isHttpsUrl(url: string): boolean {
  return HTTPS_URL_PATTERN.test(url);
}

export const revisionField = number().required().integer().min(0);

export const coordinatesSchema = object({
  lat: number().required().min(-90).max(90),
  lng: number().required().min(-180).max(180),
});

export type Coordinates = InferType<typeof coordinatesSchema>;
