import type { TripEvent } from '@fantail/domain';
import { useMemo } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { QueueEntry, WriteQueue } from '../../services/writeQueue/WriteQueue';
import { useQueueEntries } from '../common/useQueueEntries';

interface SendStatus {
  rejectionMessage: string | null;
  retrySend: () => Promise<void>;
}

export interface UnsentEvent extends SendStatus {
  event: TripEvent;
  photoPath?: string;
}

/** An entry that is queued behind a rejected one has the status of that one. */
function getSendStatus<Write>(queue: WriteQueue<Write>, entry: QueueEntry<Write>): SendStatus {
  const { rejectionMessage, sequence } = queue.findRejectedEntry(entry) ?? entry;
  return { rejectionMessage, retrySend: () => queue.retryEntry(sequence) };
}

/** Returns a trip's queued events and tombstones, from both the event queue and the list queue. */
export function useUnsentEvents(tripId: string): UnsentEvent[] {
  const { list, trips } = useServices();
  const listEntries = useQueueEntries(list.queue);
  const eventEntries = useQueueEntries(trips.events.queue);

  return useMemo(() => {
    const checkOffs = listEntries.flatMap((entry) =>
      entry.write.tripEvent ? [{ event: entry.write.tripEvent, ...getSendStatus(list.queue, entry) }] : [],
    );
    const otherEvents = eventEntries.map((entry) => ({
      event: entry.write.event,
      photoPath: entry.write.photo?.path,
      ...getSendStatus(trips.events.queue, entry),
    }));
    return [...checkOffs, ...otherEvents].filter(({ event }) => event.tripId === tripId);
  }, [listEntries, eventEntries, list, trips, tripId]);
}
