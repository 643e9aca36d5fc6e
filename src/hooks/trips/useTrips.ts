import { applyTripWrites, type Trip } from '@fantail/domain';
import { useMemo } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { getTripsQuery } from '../../services/trips/tripsQuery';
import { useIsAwaitingServer } from '../common/useIsAwaitingServer';
import { useQueueEntries } from '../common/useQueueEntries';
import { useUid } from '../common/useSession';
import { useStoredValue } from '../common/useStoredValue';

interface Trips {
  /** Most recently started first, with queued edits and stops applied. */
  trips: Trip[];
  activeTrip: Trip | undefined;
  /** True while storage or the server may still provide the signed-in user's trips for the first time. */
  isPending: boolean;
  /** True when the user is signed in and this device has never received their trips. */
  isMissing: boolean;
}

export function useTrips(): Trips {
  const { editQueue, stopQueue } = useServices().trips;
  const uid = useUid();
  const storedTrips = useStoredValue(uid === null ? null : getTripsQuery(uid));
  const editEntries = useQueueEntries(editQueue);
  const stopEntries = useQueueEntries(stopQueue);
  const isMissing = uid !== null && !storedTrips;
  const isAwaitingServer = useIsAwaitingServer(isMissing);

  const trips = useMemo(() => {
    const edits = editEntries.map((entry) => entry.write);
    const stops = stopEntries.map((entry) => entry.write);
    return applyTripWrites(storedTrips ?? [], edits, stops);
  }, [storedTrips, editEntries, stopEntries]);

  return {
    trips,
    activeTrip: trips.find((trip) => trip.active),
    isPending: storedTrips === undefined || isAwaitingServer,
    isMissing,
  };
}
