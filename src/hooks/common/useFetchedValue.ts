import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import { recordUnexpectedError } from '../../services/errors';
import { getRefreshQueryKey, type FetchedQuery } from '../../services/queries/StoredQuery';
import { useStoredValue } from './useStoredValue';

export interface FetchedValue<Value> {
  /** The last stored value. A failed refresh does not clear it. */
  value: Value | null;
  /** True while there is no value, and storage or the server may still provide one. */
  isPending: boolean;
  isRefreshing: boolean;
  /** The error of the last refresh. */
  error: Error | null;
  refreshValue: () => void;
}

/** Returns the stored value at once, and refreshes it on mount, on reconnect and on return to the foreground. */
export function useFetchedValue<Value>(query: FetchedQuery<Value> | null): FetchedValue<Value> {
  const { queryStore, crashReporter } = useServices();
  const value = useStoredValue(query);

  async function runRefresh(fetchedQuery: FetchedQuery<Value>): Promise<boolean> {
    try {
      await queryStore.refreshValue(fetchedQuery);
      return true;
    } catch (refreshError) {
      recordUnexpectedError(crashReporter, refreshError);
      throw refreshError;
    }
  }

  const { isFetching, error, refetch } = useQuery({
    queryKey: getRefreshQueryKey(query?.key ?? ''),
    queryFn: query ? () => runRefresh(query) : skipToken,
    staleTime: query?.staleTimeMs,
  });

  return {
    value: value ?? null,
    isPending: value === undefined || (value === null && isFetching),
    isRefreshing: isFetching,
    error,
    refreshValue: () => void refetch(),
  };
}
