import { mixed, type AnyObjectSchema, type InferType, type Schema } from 'yup';

function createFieldCheck<Source extends AnyObjectSchema>(objectSchema: Source) {
  const fieldNames = Object.keys(objectSchema.fields);
  return (value: unknown): value is InferType<Source> =>
    typeof value === 'object' && value !== null && fieldNames.every((name) => name in value);
}

/**
 * Returns a schema that checks only that a value has every field of `objectSchema`. Full validation is too slow
 * for the elements of a long collection, so use this for those that were fully validated before they were stored.
 */
export function createShallowSchema<Source extends AnyObjectSchema>(
  objectSchema: Source,
): Schema<InferType<Source>> {
  return mixed(createFieldCheck(objectSchema)).required();
}

/** Checks each element as `createShallowSchema` does, without the cost of one yup validation per element. */
export function createShallowArraySchema<Source extends AnyObjectSchema>(
  elementSchema: Source,
): Schema<InferType<Source>[]> {
  const hasEveryField = createFieldCheck(elementSchema);
  return mixed(
    (value: unknown): value is InferType<Source>[] => Array.isArray(value) && value.every(hasEveryField),
  ).required();
}
