import { isPlaceFieldName, type PlaceFormValues } from '@fantail/domain';
import type { FieldErrors } from 'react-hook-form';
import { PLACE_FIELDS, type PlaceSectionName } from '../../../constants/placeFields';

interface FormProblem {
  sectionName: PlaceSectionName;
  message: string;
}

function collectMessages(error: unknown): string[] {
  if (typeof error !== 'object' || error === null) return [];
  if ('message' in error && typeof error.message === 'string') return [error.message];
  return Object.values(error).flatMap(collectMessages);
}

/** Returns each field's distinct error messages, in the order of the form. */
export function listFormProblems(errors: FieldErrors<PlaceFormValues>): FormProblem[] {
  return Object.keys(PLACE_FIELDS)
    .filter(isPlaceFieldName)
    .flatMap((name) => {
      const { sectionName } = PLACE_FIELDS[name];
      return [...new Set(collectMessages(errors[name]))].map((message) => ({ sectionName, message }));
    });
}
