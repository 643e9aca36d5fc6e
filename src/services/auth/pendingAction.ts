import { dateTimeField, listTargetSchema, type ListTarget } from '@fantail/domain';
import { array, lazy, object, string } from 'yup';
import type { StoredQuery } from '../queries/StoredQuery';
import { getDeviceKey } from '../storage/storageKeys';

const PENDING_ACTION_TTL_MS = 24 * 3_600_000;

/** An action that waits for sign-in. It is stored, because an e-mail link can arrive on a cold start. */
export type PendingAction =
  | { type: 'addToList' | 'checkOff'; targets: ListTarget[] }
  | { type: 'openScreen'; routeName: string; params?: object };

interface PendingActionRecord {
  action: PendingAction;
  requestedAt: string;
}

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

export const PENDING_ACTION_QUERY: StoredQuery<PendingActionRecord> = {
  key: getDeviceKey('pendingAction'),
  schema: object({
    action: lazy((value: { type?: unknown }) =>
      value.type === 'openScreen' ? openScreenActionSchema : listActionSchema,
    ),
    requestedAt: dateTimeField,
  }),
};

/** A record outlives a sign-in that was abandoned by ending the app, and must not run for a much later one. */
export function isPendingActionExpired({ requestedAt }: PendingActionRecord, now: Date): boolean {
  return now.getTime() - Date.parse(requestedAt) > PENDING_ACTION_TTL_MS;
}
