import {
  articleDocumentSchema,
  categorySchema,
  joinPlaceArticles,
  placeDocumentSchema,
  type Category,
  type Place,
} from '@fantail/domain';
import {
  collection,
  collectionGroup,
  getDocsFromServer,
  query,
  where,
  type Firestore,
} from 'firebase/firestore';
import { runWithTimeout } from '../network/runWithTimeout';

/** The maximum number of values in a Firestore `in` filter. */
export const MAX_PLACE_BATCH_SIZE = 30;

/** Filters on the stored `id` field, because a `documentId()` query is denied whole when one id is a draft. */
export async function fetchPublishedPlaces(firestore: Firestore, placeIds: string[]): Promise<Place[]> {
  const isPublished = where('status', '==', 'published');
  const [placeSnapshot, articleSnapshot] = await runWithTimeout(
    Promise.all([
      getDocsFromServer(query(collection(firestore, 'places'), isPublished, where('id', 'in', placeIds))),
      getDocsFromServer(
        query(collectionGroup(firestore, 'articles'), isPublished, where('placeId', 'in', placeIds)),
      ),
    ]),
  );
  const articles = articleSnapshot.docs.map((doc) => articleDocumentSchema.validateSync(doc.data()));
  return placeSnapshot.docs.map((doc) =>
    joinPlaceArticles(placeDocumentSchema.validateSync(doc.data(), { stripUnknown: true }), articles),
  );
}

export async function fetchCategories(firestore: Firestore): Promise<Category[]> {
  const snapshot = await runWithTimeout(getDocsFromServer(collection(firestore, 'categories')));
  return snapshot.docs.map((doc) => categorySchema.validateSync(doc.data(), { stripUnknown: true }));
}
