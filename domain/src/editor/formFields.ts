import { string, type StringSchema } from 'yup';
import { httpsUrlField, uuidField } from '../common';
import { parseDurationMinutes } from './durationText';
import { getCoordinatesError } from './getCoordinatesError';
import { parseCoordinates } from './parseCoordinates';

export function createTextField(maxLength: number): StringSchema<string> {
  return string().defined().trim().max(maxLength, `Keep it to ${maxLength} characters`);
}

// Each field below accepts an empty string unless `required()` is added.

export const referenceField = string()
  .defined()
  .test('uuid', '${path} must be a lowercase UUID', (id) => !id || uuidField.isValidSync(id));

export const linkField = string()
  .defined()
  .trim()
  .transform((url: unknown) => (typeof url === 'string' ? url.replace(/^https:/i, 'https:') : url))
  .test('https', 'Enter a link that starts with https://', (url) => !url || httpsUrlField.isValidSync(url));

export const durationTextField = createTextField(40).test(
  'duration',
  'Enter a time such as 45 min, 2 hr 30 min or 3 days',
  (text) => !text || parseDurationMinutes(text) !== null,
);

export const coordinatesTextField = string()
  .defined()
  .trim()
  .test('coordinates', 'Enter coordinates such as -44.67, 167.92', (text, { createError }) => {
    if (!text) return true;
    const coordinates = parseCoordinates(text);
    if (!coordinates) return false;
    const message = getCoordinatesError(coordinates);
    return message === null || createError({ message });
  });
