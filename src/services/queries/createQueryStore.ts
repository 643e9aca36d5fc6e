import { QueryClient } from '@tanstack/query-core';
import pLimit from 'p-limit';
import type { Connectivity } from '../network/createConnectivity';
import { runWithTimeout } from '../network/runWithTimeout';
import type { LocalStore } from '../storage/createLocalStore';
import { getUserKey } from '../storage/storageKeys';
import { getValueQueryKey, type FetchedQuery, type StoredQuery } from './StoredQuery';

export interface QueryStore {
  queryClient: QueryClient;
  /** Resolves with the value in memory, reading it from storage on first use. */
  loadValue<Value>(query: StoredQuery<Value>): Promise<Value | null>;
  /** For server state: publishes the updated value and then persists it. */
  updateValue<Value>(query: StoredQuery<Value>, update: (value: Value | null) => Value | null): Promise<void>;
  /** For state that exists only on the device: publishes `value` only after it is persisted. */
  saveValue<Value>(query: StoredQuery<Value>, value: Value | null): Promise<void>;
  /** Fetches and stores the value. On failure it rejects and the stored value is unchanged. */
  refreshValue<Value>(query: FetchedQuery<Value>): Promise<Value>;
  /** Marks the queries whose key starts with `keyPrefix` as stale and refreshes those on screen. */
  invalidateValues(keyPrefix: string): void;
  removeUserValues(uid: string): Promise<void>;
}

export function createQueryStore(
  localStore: LocalStore,
  connectivity: Pick<Connectivity, 'assertOnline'>,
): QueryStore {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
  const runSerially = pLimit(1);
  const scheduledWrites = new Map<string, Promise<void>>();
  const activeReads = new Map<string, Promise<void>>();

  function getValue<Value>(query: StoredQuery<Value>): Value | null | undefined {
    return queryClient.getQueryData<Value | null>(getValueQueryKey(query.key));
  }

  function setValue<Value>(query: StoredQuery<Value>, value: Value | null): void {
    queryClient.setQueryData<unknown>(getValueQueryKey(query.key), value);
  }

  async function restoreValue<Value>(query: StoredQuery<Value>): Promise<void> {
    const storedValue = await localStore
      .readValue(query.key, query.schema)
      .finally(() => activeReads.delete(query.key));
    if (getValue(query) === undefined) setValue(query, storedValue);
  }

  async function loadValue<Value>(query: StoredQuery<Value>): Promise<Value | null> {
    if (getValue(query) === undefined && !activeReads.has(query.key))
      activeReads.set(query.key, restoreValue(query));
    await activeReads.get(query.key);
    return getValue(query) ?? null;
  }

  /** Updates made before a scheduled write starts share that write. */
  function persistValue<Value>(query: StoredQuery<Value>): Promise<void> {
    const write =
      scheduledWrites.get(query.key) ??
      runSerially(async () => {
        scheduledWrites.delete(query.key);
        const value = getValue(query);
        if (value !== undefined) await localStore.writeValue(query.key, value);
      });
    scheduledWrites.set(query.key, write);
    return write;
  }

  async function refreshValue<Value>(query: FetchedQuery<Value>): Promise<Value> {
    const storedValue = await loadValue(query);
    if (storedValue !== null && query.isFresh?.(storedValue)) return storedValue;
    connectivity.assertOnline();
    const fetchedValue = await runWithTimeout(query.fetchValue());
    // A write that was acknowledged during the request can be missing from the response.
    if (getValue(query) !== storedValue) return refreshValue(query);
    setValue(query, fetchedValue);
    await persistValue(query);
    return fetchedValue;
  }

  return {
    queryClient,
    loadValue,
    refreshValue,
    async updateValue(query, update) {
      await loadValue(query);
      setValue(query, update(getValue(query) ?? null));
      await persistValue(query);
    },
    async saveValue(query, value) {
      await runSerially(() =>
        value === null ? localStore.removeValue(query.key) : localStore.writeValue(query.key, value),
      );
      setValue(query, value);
    },
    invalidateValues(keyPrefix) {
      void queryClient.invalidateQueries({
        predicate: ({ queryKey: [kind, key] }) => kind === 'refresh' && String(key).startsWith(keyPrefix),
      });
    },
    removeUserValues(uid) {
      queryClient.removeQueries({
        predicate: ({ queryKey: [, key] }) => String(key).includes(getUserKey(uid, '')),
      });
      return runSerially(() => localStore.removeUserValues(uid));
    },
  };
}
