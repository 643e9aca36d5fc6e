import { listTargetSchema, type ListTarget } from '@fantail/domain';
import { array, lazy, object, string } from 'yup';
import type { StoredQuery } from '../queries/StoredQuery';
import { getDeviceKey } from '../storage/storageKeys';

/** An action that waits for sign-in. It is stored, because an e-mail link can arrive on a cold start. */
export type PendingAction =
  | { type: 'addToList' | 'checkOff'; targets: ListTarget[] }
  | { type: 'openScreen'; routeName: string; params?: object };

const listActionSchema = object({
  type: string()
    .required()
    .oneOf(['addToList', 'checkOff'] as const),
  targets: array(listTargetSchema).required(),
});

const openScreenActionSchema = object({
  type: string()
    .required()
    .oneOf(['openScreen'] as const),
  routeName: string().required(),
  params: object().optional().default(undefined),
});

export const PENDING_ACTION_QUERY: StoredQuery<PendingAction> = {
  key: getDeviceKey('pendingAction'),
  schema: lazy((value: { type?: unknown }) =>
    value.type === 'openScreen' ? openScreenActionSchema : listActionSchema,
  ),
};
