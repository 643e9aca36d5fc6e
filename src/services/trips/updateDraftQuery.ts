import { string } from 'yup';
import type { StoredQuery } from '../queries/StoredQuery';
import { getUserKey } from '../storage/storageKeys';

/** The text of the open Share update form. It outlives the process, which Android can end behind the gallery. */
export function getUpdateDraftQuery(uid: string): StoredQuery<string> {
  return { key: getUserKey(uid, 'tripUpdateDraft'), schema: string().defined() };
}
