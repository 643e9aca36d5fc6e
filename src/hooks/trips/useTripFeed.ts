import { mergeTripEvents, type Trip, type TripEvent } from '@fantail/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { runWithTimeout } from '../../services/network/runWithTimeout';
import { fetchEventPage, getTripFeedQuery } from '../../services/trips/tripFeedQuery';
import { useErrorToast } from '../common/useErrorToast';
import { useFetchedValue } from '../common/useFetchedValue';
import { useUnsentEvents, type UnsentEvent } from './useUnsentEvents';

export interface FeedItem {
  event: TripEvent;
  /** Set until the server has acknowledged the event. */
  unsentEvent: UnsentEvent | undefined;
}

export interface TripFeedState {
  items: FeedItem[];
  isPending: boolean;
  /** False when neither storage nor the server has provided the feed. `items` then has only unsent events. */
  hasServerCopy: boolean;
  hasOlderEvents: boolean;
  isLoadingOlderEvents: boolean;
  loadOlderEvents: () => void;
  refreshFeed: () => void;
}

export function useTripFeed({ id: tripId, userId }: Trip): TripFeedState {
  const services = useServices();
  const showError = useErrorToast();
  const unsentEvents = useUnsentEvents(tripId);
  const feedQuery = getTripFeedQuery(services, userId, tripId);
  const { value: feed, isPending, refreshValue } = useFetchedValue(feedQuery);
  const lastStoredEvent = feed?.events.at(-1);

  const { data, isFetching, fetchNextPage } = useInfiniteQuery({
    // The older pages are dropped when the stored page ends at another event, so that no gap can appear.
    queryKey: ['olderTripEvents', feedQuery.key, lastStoredEvent?.id],
    queryFn({ pageParam: cursorEvent }) {
      services.connectivity.assertOnline();
      return runWithTimeout(fetchEventPage(services.firebase.firestore, tripId, cursorEvent));
    },
    initialPageParam: lastStoredEvent,
    getNextPageParam: (page) => page.events.at(-1),
    enabled: false,
    gcTime: 0,
  });
  const olderPages = data?.pages;

  const items = useMemo(() => {
    const events = mergeTripEvents([
      ...unsentEvents.map(({ event }) => event),
      ...(feed ? [...feed.events, ...feed.tombstones] : []),
      ...(olderPages ?? []).flatMap((page) => page.events),
    ]);
    return events.map((event) => ({
      event,
      unsentEvent: unsentEvents.find((unsent) => unsent.event === event),
    }));
  }, [unsentEvents, feed, olderPages]);

  return {
    items,
    isPending,
    hasServerCopy: feed !== null,
    hasOlderEvents: (olderPages?.at(-1) ?? feed)?.hasOlderEvents ?? false,
    isLoadingOlderEvents: isFetching,
    loadOlderEvents: () => void fetchNextPage({ throwOnError: true }).catch(showError),
    refreshFeed: refreshValue,
  };
}
