import { createShallowArraySchema, listItemSchema, type ListItem } from '@fantail/domain';
import type { StoredQuery } from '../queries/StoredQuery';
import { getUserKey } from '../storage/storageKeys';

const listItemsSchema = createShallowArraySchema(listItemSchema);

/** The user's list as the server last reported it, including removed items. */
export function getListQuery(uid: string): StoredQuery<ListItem[]> {
  return { key: getUserKey(uid, 'listItems'), schema: listItemsSchema };
}
