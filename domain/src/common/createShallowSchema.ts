import { mixed, type AnyObjectSchema, type InferType, type Schema } from 'yup';

/**
 * Returns a schema that checks only that a value has every field of `objectSchema`. Full validation is too slow
 * for the elements of a long collection, so use this for those that were fully validated before they were stored.
 */
export function createShallowSchema<Source extends AnyObjectSchema>(
  objectSchema: Source,
): Schema<InferType<Source>> {
  const fieldNames = Object.keys(objectSchema.fields);
  return mixed(
    (value: unknown): value is InferType<Source> =>
      typeof value === 'object' && value !== null && fieldNames.every((name) => name in value),
  ).required();
}
