import { placeDocumentSchema, type VisitedPlace } from '@fantail/domain';
import type { Firestore } from 'firebase-admin/firestore';

/** Returns the fields of a place that followers see, or null when it does not exist. The status is not checked. */
export async function readVisitedPlace(
  firestore: Firestore,
  placeId: string,
  visitTimes: Pick<VisitedPlace, 'firstVisitedAt' | 'lastVisitedAt'>,
): Promise<VisitedPlace | null> {
  const snapshot = await firestore.doc(`places/${placeId}`).get();
  if (!snapshot.exists) return null;
  const place = placeDocumentSchema.validateSync(snapshot.data());
  const { id, name, region, summary, lat, lng, isNationalPark } = place;
  const illustrationId =
    place.illustrationId ??
    `category-${(await firestore.doc(`categories/${place.categoryId}`).get()).get('slug')}`;
  return { id, name, region, summary, lat, lng, isNationalPark, illustrationId, ...visitTimes };
}
