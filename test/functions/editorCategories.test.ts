import { randomUUID } from 'node:crypto';
import { BUNDLED_CONTENT } from '../../content';
import { getPlace } from '../../dev/seed/getPlace';
import { deleteCategory, reorderCategories, saveCategory } from '../../functions/src/editor/categoryWrites';
import { createCatalogProject, updatePlace } from '../support/editorFixtures';

const [CITIES, PARKS] = BUNDLED_CONTENT.categories;
const VALUES = { name: 'Hot Pools', singularName: 'Hot pool', color: '#c62839', iconName: 'flame' };

function createRequest(category, changes = {}) {
  return {
    editId: randomUUID(),
    revision: 0,
    categoryId: category?.id ?? randomUUID(),
    baseUpdatedAt: category?.updatedAt ?? null,
    values: { ...VALUES, ...changes },
  };
}

test('creates a category at the end and adds it to the manifest', async () => {
  const { context, readDocument } = await createCatalogProject();
  const request = createRequest(null);

  await saveCategory(context, request);

  const category = await readDocument(`categories/${request.categoryId}`);
  expect(category).toMatchObject({ ...VALUES, sortOrder: 8 });
  expect((await readDocument('catalog/manifest')).categories[category.id]).toBe(category.updatedAt);
});

test('keeps the slug and order of an edited category', async () => {
  const { context, readDocument } = await createCatalogProject();

  await saveCategory(context, createRequest(CITIES));

  expect(await readDocument(`categories/${CITIES.id}`)).toMatchObject({
    ...VALUES,
    slug: 'cities',
    sortOrder: 1,
  });
});

test('accepts a repeated save', async () => {
  const { context } = await createCatalogProject();
  const request = createRequest(null);
  await saveCategory(context, request);

  expect((await saveCategory(context, request)).categories).toHaveLength(8);
});

test('refuses a save over another editor’s newer version', async () => {
  const { context } = await createCatalogProject();
  await saveCategory(context, createRequest(CITIES));

  await expect(saveCategory(context, createRequest(CITIES))).rejects.toMatchObject({ code: 'aborted' });
});

test('refuses a name that differs from another only in case', async () => {
  const { context } = await createCatalogProject();

  await expect(saveCategory(context, createRequest(null, { name: 'BEACHES' }))).rejects.toThrow(
    'There is already a category called Beaches.',
  );
});

test('refuses a category before the catalog is imported', async () => {
  const { context } = await createCatalogProject(null);

  await expect(saveCategory(context, createRequest(null))).rejects.toMatchObject({
    code: 'failed-precondition',
  });
});

test('deletes an unused category and its manifest entry', async () => {
  const { context, readDocument } = await createCatalogProject();

  await deleteCategory(context, { categoryId: CITIES.id });

  expect(await readDocument(`categories/${CITIES.id}`)).toBeUndefined();
  expect((await readDocument('catalog/manifest')).categories).not.toHaveProperty(CITIES.id);
});

test.each(['published', 'draft'])('refuses to delete the category of a %s place', async (status) => {
  const { context } = await createCatalogProject();
  const { categoryId } = await updatePlace(context, getPlace('piha'), {}, status);

  await expect(deleteCategory(context, { categoryId })).rejects.toThrow(
    'Piha is still in this category, so it can’t be deleted.',
  );
});

test('reorders categories and leaves the unmoved ones as they are', async () => {
  const { context, readCollection } = await createCatalogProject();

  await reorderCategories(context, { categoryIds: [PARKS.id, CITIES.id] });

  const [first, second, ...others] = (await readCollection('categories')).sort(
    (left, right) => left.sortOrder - right.sortOrder,
  );
  expect([first.name, second.name]).toEqual(['National Parks', 'Cities']);
  expect(others).toEqual(BUNDLED_CONTENT.categories.slice(2));
});
