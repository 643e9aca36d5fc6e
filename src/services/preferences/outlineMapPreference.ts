import { boolean } from 'yup';
import type { StoredQuery } from '../queries/StoredQuery';
import { getDeviceKey } from '../storage/storageKeys';

/** True when the user has chosen the outline map although map tiles are available. */
export const OUTLINE_MAP_PREFERENCE_QUERY: StoredQuery<boolean> = {
  key: getDeviceKey('prefersOutlineMap'),
  schema: boolean().required(),
};
