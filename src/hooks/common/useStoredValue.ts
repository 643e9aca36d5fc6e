import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { getValueQueryKey, type StoredQuery } from '../../services/queries/StoredQuery';

/** Returns undefined until storage has been read, and null when nothing is stored or `query` is null. */
export function useStoredValue<Value>(query: StoredQuery<Value> | null): Value | null | undefined {
  const { queryStore, crashReporter } = useServices();
  const { queryClient } = queryStore;
  const key = query?.key;

  async function restoreValue(storedQuery: StoredQuery<Value>): Promise<boolean> {
    await queryStore.loadValue(storedQuery).catch((error: unknown) => {
      crashReporter.recordError(error);
      throw error;
    });
    return true;
  }

  const { isError } = useQuery({
    queryKey: ['restore', key],
    queryFn: query ? () => restoreValue(query) : skipToken,
    staleTime: Infinity,
  });

  // useQuery notifies on a timer. A synchronous subscription renders an acknowledged value before its queue
  // entry is removed, so that no frame shows the state before the write.
  const subscribe = useCallback(
    (onChange: () => void) =>
      queryClient.getQueryCache().subscribe(({ type, query: { queryKey } }) => {
        if (type === 'updated' && queryKey[1] === key) onChange();
      }),
    [queryClient, key],
  );
  const value = useSyncExternalStore(subscribe, () =>
    key === undefined ? null : queryClient.getQueryData<Value | null>(getValueQueryKey(key)),
  );
  return value === undefined && isError ? null : value;
}
