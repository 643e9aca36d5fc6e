import { routePlanSettingsSchema, type RoutePlanSettings } from '@fantail/domain';
import type { StoredQuery } from '../queries/StoredQuery';
import { getUserKey } from '../storage/storageKeys';

/** Planning is deterministic, so these settings and the list are enough to restore a plan. */
export function getRoutePlanSettingsQuery(uid: string): StoredQuery<RoutePlanSettings> {
  return { key: getUserKey(uid, 'routePlanSettings'), schema: routePlanSettingsSchema };
}
