import { postKindField, type PostContent } from '@fantail/domain';
import { array, number, object, string } from 'yup';
import type { StoredQuery } from '../queries/StoredQuery';
import { getDeviceKey, getUserKey } from '../storage/storageKeys';

/** A draft can break any limit, so only its types are checked. */
const postDraftSchema = object({
  kind: postKindField,
  text: string().defined(),
  rating: number().defined().nullable(),
  photoKeys: array(string().required()).required(),
});

/** A draft that is started while signed out (`uid` is null) belongs to the device. */
export function getPostDraftQuery(uid: string | null, placeId: string): StoredQuery<PostContent> {
  const name = `postDrafts/${placeId}`;
  return { key: uid === null ? getDeviceKey(name) : getUserKey(uid, name), schema: postDraftSchema };
}

export function isDraftEmpty({ text, rating, photoKeys }: PostContent): boolean {
  return text.trim() === '' && rating === null && photoKeys.length === 0;
}
