import { isDeepStrictEqual } from 'node:util';
import { MAX_PLACE_ITEM_COUNT, type PhotoCredit, type Place } from '@fantail/domain';
import type { Firestore } from 'firebase-admin/firestore';
import {
  getNextUpdatedAt,
  readPlace,
  writeCatalogChanges,
} from '../../functions/src/editor/catalogDocuments';
import { getCommonsFileName } from './commons/commonsUrls';
import { getImportRecords, type PhotoFields } from './importRecords';

export interface CopiedPhoto {
  url: string;
  credit: PhotoCredit;
}

type CopiesByFileName = ReadonlyMap<string, CopiedPhoto>;

function applyCopies(place: Place, copies: CopiesByFileName, shouldKeepCredits: boolean): PhotoFields {
  const linkedCopies = place.photoUrls.map((url) => copies.get(getCommonsFileName(url) ?? ''));
  const photoUrls = place.photoUrls.map((url, index) => linkedCopies[index]?.url ?? url);
  const photoCredits = place.photoCredits.map((credit, index) =>
    shouldKeepCredits ? credit : (linkedCopies[index]?.credit ?? credit),
  );
  const uncreditedCommonsFiles: string[] = [];
  for (const fileName of place.uncreditedCommonsFiles) {
    const copy = copies.get(fileName);
    if (!copy || photoUrls.length >= MAX_PLACE_ITEM_COUNT) {
      uncreditedCommonsFiles.push(fileName);
    } else if (!photoUrls.includes(copy.url)) {
      photoUrls.push(copy.url);
      photoCredits.push(copy.credit);
    }
  }
  return { photoUrls, photoCredits, uncreditedCommonsFiles };
}

/** Applies `copies` to the current version of the place, so an editor's order, removals and credits are kept. */
export function storeCopiedPhotos(
  firestore: Firestore,
  placeId: string,
  copies: CopiesByFileName,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const previousPlace = await readPlace(firestore, transaction, placeId);
    if (!previousPlace) return;
    const record = await transaction.get(getImportRecords(firestore).doc(placeId));
    const isEdited = record.get('storedUpdatedAt') !== previousPlace.updatedAt;
    const photoFields = applyCopies(previousPlace, copies, isEdited);
    if (isDeepStrictEqual(photoFields.photoUrls, previousPlace.photoUrls)) return;

    const place = {
      ...previousPlace,
      ...photoFields,
      updatedAt: getNextUpdatedAt(previousPlace, new Date()),
    };
    writeCatalogChanges(firestore, transaction, { places: [{ place, previousPlace }] });
    if (!isEdited) transaction.update(record.ref, { storedUpdatedAt: place.updatedAt });
  });
}
