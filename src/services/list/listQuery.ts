import { createShallowSchema, listItemSchema, type ListItem } from '@fantail/domain';
import { array } from 'yup';
import type { StoredQuery } from '../queries/StoredQuery';
import { getUserKey } from '../storage/storageKeys';

const listItemsSchema = array(createShallowSchema(listItemSchema)).required().strict();

/** The user's list as the server last reported it, including removed items. */
export function getListQuery(uid: string): StoredQuery<ListItem[]> {
  return { key: getUserKey(uid, 'listItems'), schema: listItemsSchema };
}
