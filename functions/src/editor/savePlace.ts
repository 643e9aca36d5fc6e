import {
  convertFormToPlace,
  publishablePlaceFormSchema,
  type PhotoFormValues,
  type Place,
  type PlaceFormValues,
  type SavePlaceRequest,
} from '@fantail/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { ValidationError } from 'yup';
import type { FunctionContext } from '../common/FunctionContext';
import { attachUploads, deleteUploads, releaseUploads } from '../media/uploadRecords';
import { readPlace, writeCatalogChanges, type PlaceChange } from './catalogDocuments';
import { checkEditVersion } from './checkEditVersion';
import { readPlaceUploadKeys } from './readPlaceUploadKeys';

function assertPublishable(values: PlaceFormValues): void {
  try {
    publishablePlaceFormSchema.validateSync(values, { abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new HttpsError('failed-precondition', `Not ready to publish. ${error.errors.join('. ')}.`);
  }
}

function getPhotoUrl(
  context: FunctionContext,
  { upload, url }: PhotoFormValues,
  previousPlace: Place | null,
): string {
  if (upload) return context.mediaBucket.getPublicUrl(upload.key);
  if (url !== null && previousPlace?.photoUrls.includes(url)) return url;
  throw new HttpsError(
    'failed-precondition',
    'A photo doesn’t belong to this place. Remove it and add it again.',
  );
}

async function assertValidReferences(
  firestore: Firestore,
  transaction: Transaction,
  { place, previousPlace }: PlaceChange,
): Promise<void> {
  const category = await transaction.get(firestore.doc(`categories/${place.categoryId}`));
  if (!category.exists)
    throw new HttpsError('failed-precondition', 'That category no longer exists. Choose another.');

  if (place.parentParkId === null || place.parentParkId === previousPlace?.parentParkId) return;
  const park = await transaction.get(firestore.doc(`places/${place.parentParkId}`));
  if (park.id === place.id || park.get('isNationalPark') !== true)
    throw new HttpsError('failed-precondition', 'That national park isn’t in the guide. Choose another.');
}

/** Creates or replaces a place with its articles, photos and manifest entry in one transaction. */
export async function savePlace(
  context: FunctionContext,
  request: SavePlaceRequest,
  editorUid: string,
): Promise<{ place: Place }> {
  const { firestore } = context;
  const { placeId, status, values } = request;
  if (status === 'published') assertPublishable(values);

  const result = await firestore.runTransaction(async (transaction) => {
    const previousPlace = await readPlace(firestore, transaction, placeId);
    const version = await checkEditVersion(context, transaction, request, previousPlace);
    if (previousPlace && version.isRepeated) return { place: previousPlace, removedKeys: [] };

    const place = convertFormToPlace(values, {
      id: placeId,
      slug: previousPlace?.slug,
      status,
      updatedAt: version.updatedAt,
      photoUrls: values.photos.map((photo) => getPhotoUrl(context, photo, previousPlace)),
      uncreditedCommonsFiles: previousPlace?.uncreditedCommonsFiles,
    });
    await assertValidReferences(firestore, transaction, { place, previousPlace });
    const previousKeys = await readPlaceUploadKeys(firestore, transaction, placeId);
    const removedKeys = previousKeys.filter((key) => !place.photoUrls.some((url) => url.endsWith(`/${key}`)));

    await attachUploads(context, transaction, {
      keys: values.photos.flatMap(({ upload }) => upload?.key ?? []),
      ownerId: editorUid,
      documentPath: `places/${placeId}`,
    });
    releaseUploads(context, transaction, removedKeys);
    writeCatalogChanges(firestore, transaction, { places: [{ place, previousPlace }] });
    version.recordSave();
    return { place, removedKeys };
  });
  await deleteUploads(context, result.removedKeys);
  return { place: result.place };
}
