import { GET_SHARED_TRIP, type SharedTrip } from '@fantail/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../common/useErrorToast';

export interface SharedTripState {
  /** Has the events of all loaded pages. Null when the trip is not shared, undefined until the first response. */
  trip: SharedTrip | null | undefined;
  isFetching: boolean;
  isRefreshFailed: boolean;
  isLoadingOlderEvents: boolean;
  loadOlderEvents: () => void;
  refreshTrip: () => Promise<unknown>;
}

function joinPages(pages: { trip: SharedTrip | null }[]): SharedTrip | null {
  const lastPage = pages.at(-1)?.trip;
  const events = pages.flatMap((page) => page.trip?.events ?? []);
  return lastPage ? { ...lastPage, events } : null;
}

/** The response is never stored on the device, because the traveller can withdraw it. */
export function useSharedTrip(token: string): SharedTripState {
  const { callFunction } = useServices();
  const showError = useErrorToast();
  const { data, isFetching, isRefetchError, isFetchingNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['sharedTrip', token],
    queryFn: ({ pageParam: cursor }: { pageParam: string | null }) =>
      callFunction(GET_SHARED_TRIP, { token, cursor }),
    initialPageParam: null,
    getNextPageParam: (page) => page.trip?.nextCursor,
    select: ({ pages }) => joinPages(pages),
    gcTime: 0,
  });

  return {
    trip: data,
    isFetching,
    isRefreshFailed: isRefetchError,
    isLoadingOlderEvents: isFetchingNextPage,
    loadOlderEvents: () => void fetchNextPage({ throwOnError: true }).catch(showError),
    refreshTrip: () => refetch(),
  };
}
