import { array, object, string, type InferType } from 'yup';
import type { StoredQuery } from '../queries/StoredQuery';
import { getUserKey } from '../storage/storageKeys';

export const updateDraftSchema = object({
  text: string().defined(),
  photoPaths: array(string().required()).required(),
});

export type UpdateDraft = InferType<typeof updateDraftSchema>;

/** The values of the open Share update form. They outlive the process, which the system can end at any time. */
export function getUpdateDraftQuery(uid: string): StoredQuery<UpdateDraft> {
  return { key: getUserKey(uid, 'tripUpdateDraft'), schema: updateDraftSchema };
}
