import {
  articleDocumentSchema,
  CATALOG_MANIFEST_PATH,
  type Category,
  categorySchema,
  getNextRevision,
  joinPlaceArticles,
  type Place,
  placeDocumentSchema,
} from '@fantail/domain';
import {
  FieldValue,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

export interface PlaceChange {
  place: Place;
  previousPlace: Place | null;
}

interface CatalogChanges {
  places?: PlaceChange[];
  categories?: Category[];
  deletedCategoryIds?: string[];
}

/** Returns an `updatedAt` that is later than that of `previousEntry`, even when the clock is not. */
export function getNextUpdatedAt(previousEntry: { updatedAt: string } | null, now: Date): string {
  const previousTimeMs = previousEntry ? Date.parse(previousEntry.updatedAt) : 0;
  return new Date(getNextRevision(previousTimeMs, now)).toISOString();
}

export async function readPlaceWithArticles(
  transaction: Transaction,
  snapshot: DocumentSnapshot,
): Promise<Place> {
  const { docs } = await transaction.get(snapshot.ref.collection('articles'));
  return joinPlaceArticles(
    placeDocumentSchema.validateSync(snapshot.data()),
    docs.map((article) => articleDocumentSchema.validateSync(article.data())),
  );
}

export async function readPlace(
  firestore: Firestore,
  transaction: Transaction,
  placeId: string,
): Promise<Place | null> {
  const snapshot = await transaction.get(firestore.doc(`places/${placeId}`));
  return snapshot.exists ? readPlaceWithArticles(transaction, snapshot) : null;
}

export async function readCategories(firestore: Firestore, transaction: Transaction): Promise<Category[]> {
  const { docs } = await transaction.get(firestore.collection('categories').orderBy('sortOrder'));
  return docs.map((snapshot) => categorySchema.validateSync(snapshot.data()));
}

function writePlace(
  firestore: Firestore,
  transaction: Transaction,
  { place, previousPlace }: PlaceChange,
): void {
  const { articles, ...placeDocument } = place;
  const reference = firestore.doc(`places/${place.id}`);
  const articleCollection = reference.collection('articles');
  transaction.set(reference, placeDocument);
  articles.forEach((article, sortOrder) =>
    transaction.set(articleCollection.doc(article.id), { ...article, sortOrder, status: place.status }),
  );
  previousPlace?.articles
    .filter(({ id }) => !articles.some((article) => article.id === id))
    .forEach(({ id }) => transaction.delete(articleCollection.doc(id)));
}

/** Writes catalog documents together with their entries in the manifest. */
export function writeCatalogChanges(
  firestore: Firestore,
  transaction: Transaction,
  { places = [], categories = [], deletedCategoryIds = [] }: CatalogChanges,
): void {
  const manifestFields: Record<string, string | FieldValue> = {};
  for (const change of places) {
    const { id, status, updatedAt } = change.place;
    writePlace(firestore, transaction, change);
    manifestFields[`places.${id}`] = status === 'published' ? updatedAt : FieldValue.delete();
  }
  for (const category of categories) {
    transaction.set(firestore.doc(`categories/${category.id}`), category);
    manifestFields[`categories.${category.id}`] = category.updatedAt;
  }
  for (const id of deletedCategoryIds) {
    transaction.delete(firestore.doc(`categories/${id}`));
    manifestFields[`categories.${id}`] = FieldValue.delete();
  }
  if (Object.keys(manifestFields).length > 0)
    transaction.update(firestore.doc(CATALOG_MANIFEST_PATH), manifestFields);
}
