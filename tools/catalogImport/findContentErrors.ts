import { categorySchema, placeSchema, type CatalogContent, type Category, type Place } from '@fantail/domain';
import { ValidationError, type Schema } from 'yup';

function findSchemaErrors(schema: Schema, entry: Place | Category): string[] {
  try {
    schema.validateSync(entry, { strict: true, abortEarly: false });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.errors.map((message) => `${entry.name || entry.id}: ${message}`);
  }
}

function findRepeatedIds(entries: (Place | Category)[]): string[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return entries
    .filter((entry) => entriesById.get(entry.id) !== entry)
    .map(({ id, name }) => `${name}: id ${id} is also the id of ${entriesById.get(id)?.name}`);
}

function findUnknownCategoryIds({ categories, places }: CatalogContent): string[] {
  return places
    .filter(({ categoryId }) => !categories.some(({ id }) => id === categoryId))
    .map(({ name, categoryId }) => `${name}: categoryId ${categoryId} is not in categories.json`);
}

/** Returns a message for each error that prevents the import of `content`. Each starts with the entry's name. */
export function findContentErrors(content: CatalogContent): string[] {
  const { categories, places } = content;
  return [
    ...categories.flatMap((category) => findSchemaErrors(categorySchema, category)),
    ...places.flatMap((place) => findSchemaErrors(placeSchema, place)),
    ...findRepeatedIds([...categories, ...places]),
    ...findUnknownCategoryIds(content),
  ];
}
