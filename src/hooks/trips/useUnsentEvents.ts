import type { TripEvent } from '@fantail/domain';
import { useMemo } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useQueueEntries } from '../common/useQueueEntries';

export interface UnsentEvent {
  event: TripEvent;
  photoPath?: string;
  rejectionMessage: string | null;
  retrySend: () => Promise<void>;
}

/** Returns a trip's queued events and tombstones, from both the event queue and the list queue. */
export function useUnsentEvents(tripId: string): UnsentEvent[] {
  const { list, trips } = useServices();
  const listEntries = useQueueEntries(list.queue);
  const eventEntries = useQueueEntries(trips.events.queue);

  return useMemo(() => {
    const checkOffs = listEntries.flatMap(({ write: { tripEvent: event }, rejectionMessage, sequence }) =>
      event ? [{ event, rejectionMessage, retrySend: () => list.queue.retryEntry(sequence) }] : [],
    );
    const otherEvents = eventEntries.map(({ write: { event, photo }, rejectionMessage, sequence }) => ({
      event,
      photoPath: photo?.path,
      rejectionMessage,
      retrySend: () => trips.events.queue.retryEntry(sequence),
    }));
    return [...checkOffs, ...otherEvents].filter(({ event }) => event.tripId === tripId);
  }, [listEntries, eventEntries, list, trips, tripId]);
}
