import {
  CATALOG_MANIFEST_PATH,
  type Category,
  type CategoryList,
  createSlug,
  normalizeSearchText,
  type SaveCategoryRequest,
} from '@fantail/domain';
import { HttpsError } from 'firebase-functions/v2/https';
import type { FunctionContext } from '../common/FunctionContext';
import { getNextUpdatedAt, readCategories, writeCatalogChanges } from './catalogDocuments';
import { checkEditVersion } from './checkEditVersion';

function assertUniqueName(name: string, otherCategories: Category[]): void {
  const duplicate = otherCategories.find(
    (other) => normalizeSearchText(other.name) === normalizeSearchText(name),
  );
  if (duplicate)
    throw new HttpsError('already-exists', `There is already a category called ${duplicate.name}.`);
}

export function saveCategory(context: FunctionContext, request: SaveCategoryRequest): Promise<CategoryList> {
  const { firestore } = context;
  const { categoryId, values } = request;
  return firestore.runTransaction(async (transaction) => {
    // A manifest that listed only this category would remove the bundled places from every app.
    if (!(await transaction.get(firestore.doc(CATALOG_MANIFEST_PATH))).exists)
      throw new HttpsError('failed-precondition', 'The guide has to be imported before it can be edited.');
    const categories = await readCategories(firestore, transaction);
    const previousCategory = categories.find(({ id }) => id === categoryId) ?? null;
    const version = await checkEditVersion(context, transaction, request, previousCategory);
    if (version.isRepeated) return { categories };

    const otherCategories = categories.filter(({ id }) => id !== categoryId);
    assertUniqueName(values.name, otherCategories);
    const category: Category = {
      id: categoryId,
      slug: createSlug(values.name, categoryId),
      sortOrder: (categories.at(-1)?.sortOrder ?? 0) + 1,
      ...previousCategory,
      ...values,
      updatedAt: version.updatedAt,
    };
    writeCatalogChanges(firestore, transaction, { categories: [category] });
    version.recordSave();
    return { categories: [...otherCategories, category] };
  });
}

export function deleteCategory(
  { firestore }: FunctionContext,
  { categoryId }: { categoryId: string },
): Promise<CategoryList> {
  return firestore.runTransaction(async (transaction) => {
    const categories = await readCategories(firestore, transaction);
    const { docs } = await transaction.get(
      firestore.collection('places').where('categoryId', '==', categoryId).select('name'),
    );
    if (docs[0]) {
      const subject = docs.length === 1 ? `${docs[0].get('name')} is` : `${docs.length} places are`;
      throw new HttpsError(
        'failed-precondition',
        `${subject} still in this category, so it can’t be deleted.`,
      );
    }
    writeCatalogChanges(firestore, transaction, { deletedCategoryIds: [categoryId] });
    return { categories: categories.filter(({ id }) => id !== categoryId) };
  });
}

/** A category that `categoryIds` omits, because another editor has just created it, goes last. */
export function reorderCategories(
  { firestore, getNow }: FunctionContext,
  { categoryIds }: { categoryIds: string[] },
): Promise<CategoryList> {
  return firestore.runTransaction(async (transaction) => {
    const storedCategories = await readCategories(firestore, transaction);
    const orderedIds = new Set([...categoryIds, ...storedCategories.map(({ id }) => id)]);
    const categories = [...orderedIds]
      .flatMap((id) => storedCategories.find((category) => category.id === id) ?? [])
      .map((category, index) =>
        category.sortOrder === index + 1
          ? category
          : { ...category, sortOrder: index + 1, updatedAt: getNextUpdatedAt(category, getNow()) },
      );
    const movedCategories = categories.filter((category) => !storedCategories.includes(category));
    writeCatalogChanges(firestore, transaction, { categories: movedCategories });
    return { categories };
  });
}
