import type { Firestore, Transaction } from 'firebase-admin/firestore';

/** Returns the keys of the photos that editors uploaded for the place. Imported photos have no upload record. */
export async function readPlaceUploadKeys(
  firestore: Firestore,
  transaction: Transaction,
  placeId: string,
): Promise<string[]> {
  const uploads = firestore.collection('uploads').where('attachedTo', '==', `places/${placeId}`);
  return (await transaction.get(uploads)).docs.map(({ id }) => id);
}
