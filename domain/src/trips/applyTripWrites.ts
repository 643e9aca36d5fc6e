import type { Trip, TripEdit, TripStop } from './tripSchemas';

/** Returns the fields that `edit` changes in `trip`: none when it is already applied or superseded. */
export function getTripChanges(trip: Trip, { title, noSignalUntilDate, revision }: TripEdit): Partial<Trip> {
  const isTitleChanged = title !== undefined && revision > trip.titleRevision;
  const isDateChanged = noSignalUntilDate !== undefined && revision > trip.noSignalRevision;
  return {
    ...(isTitleChanged && { title, titleRevision: revision }),
    ...(isDateChanged && { noSignalUntilDate, noSignalRevision: revision }),
  };
}

function applyWritesToTrip(storedTrip: Trip, edits: TripEdit[], stops: TripStop[]): Trip {
  const editedTrip = edits
    .filter(({ tripId }) => tripId === storedTrip.id)
    .reduce((trip, edit) => ({ ...trip, ...getTripChanges(trip, edit) }), storedTrip);
  const stop = stops.find(({ tripId }) => tripId === storedTrip.id);
  return stop && editedTrip.active ? { ...editedTrip, active: false, endedAt: stop.endedAt } : editedTrip;
}

/** Returns the trips after `edits` and `stops`, most recently started first. */
export function applyTripWrites(storedTrips: Trip[], edits: TripEdit[], stops: TripStop[]): Trip[] {
  return storedTrips
    .map((trip) => applyWritesToTrip(trip, edits, stops))
    .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
}
