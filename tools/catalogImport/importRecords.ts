import { createHash } from 'node:crypto';
import { dateTimeField, type Category, type Place } from '@fantail/domain';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { object, string, type InferType } from 'yup';

/** A `catalogImports/{id}` document: what the import last wrote for a place or a category. */
export const importRecordSchema = object({
  contentUpdatedAt: dateTimeField,
  contentHash: string().required(),
  photoHash: string().defined().nullable(),
  /** The `updatedAt` that the import wrote. A document with any other value was changed by an editor. */
  storedUpdatedAt: dateTimeField,
});

export type ImportRecord = InferType<typeof importRecordSchema>;
export type ImportOutcome = 'created' | 'updated' | 'unchanged' | 'edited' | 'deleted' | 'categoryDeleted';
export type PhotoFields = Pick<Place, 'photoUrls' | 'photoCredits' | 'uncreditedCommonsFiles'>;

export function getImportRecords(firestore: Firestore): CollectionReference {
  return firestore.collection('catalogImports');
}

export function hashValue(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 32);
}

export function getPhotoFields({ photoUrls, photoCredits, uncreditedCommonsFiles }: Place): PhotoFields {
  return { photoUrls, photoCredits, uncreditedCommonsFiles };
}

export function createImportRecord(contentEntry: Place | Category, storedUpdatedAt: string): ImportRecord {
  return {
    contentUpdatedAt: contentEntry.updatedAt,
    contentHash: hashValue(contentEntry),
    photoHash: 'photoUrls' in contentEntry ? hashValue(getPhotoFields(contentEntry)) : null,
    storedUpdatedAt,
  };
}

/** `storedUpdatedAt` is undefined when the project has no document for the entry. */
export function getImportOutcome(
  contentEntry: Place | Category,
  storedUpdatedAt: string | undefined,
  record: ImportRecord | undefined,
): ImportOutcome {
  if (storedUpdatedAt === undefined) return record ? 'deleted' : 'created';
  if (storedUpdatedAt !== record?.storedUpdatedAt) return 'edited';
  const isOlderContent = contentEntry.updatedAt < record.contentUpdatedAt;
  return isOlderContent || hashValue(contentEntry) === record.contentHash ? 'unchanged' : 'updated';
}
