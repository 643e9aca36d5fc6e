import type { CategoryList, Place } from '@fantail/domain';
import type { FunctionContext } from '../common/FunctionContext';
import { readCategories, readPlace, readPlaceWithArticles } from './catalogDocuments';

/** Reads from one snapshot of the database, without locks. */
const READ_ONLY_OPTIONS = { readOnly: true } as const;

export function getLatestPlace(
  { firestore }: FunctionContext,
  { placeId }: { placeId: string },
): Promise<{ place: Place | null }> {
  return firestore.runTransaction(
    async (transaction) => ({ place: await readPlace(firestore, transaction, placeId) }),
    READ_ONLY_OPTIONS,
  );
}

export function listDraftPlaces({ firestore }: FunctionContext): Promise<{ places: Place[] }> {
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(firestore.collection('places').where('status', '==', 'draft'));
    return {
      places: await Promise.all(docs.map((snapshot) => readPlaceWithArticles(transaction, snapshot))),
    };
  }, READ_ONLY_OPTIONS);
}

export function listCategories({ firestore }: FunctionContext): Promise<CategoryList> {
  return firestore.runTransaction(
    async (transaction) => ({ categories: await readCategories(firestore, transaction) }),
    READ_ONLY_OPTIONS,
  );
}
