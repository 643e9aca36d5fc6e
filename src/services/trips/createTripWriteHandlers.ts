import {
  applyTripWrites,
  formatTripDate,
  STOP_TRIP,
  tripEditSchema,
  tripStopSchema,
  UPDATE_TRIP,
  type TripEdit,
  type TripStop,
} from '@fantail/domain';
import type { CoreServices } from '../createCoreServices';
import type { WriteHandler } from '../writeQueue/WriteQueue';
import { getTripsQuery } from './tripsQuery';

function describeTripEdit({ title, noSignalUntilDate }: TripEdit): string {
  if (title !== undefined) return `Rename your trip to “${title}”`;
  if (noSignalUntilDate) return `Tell followers: no signal until ${formatTripDate(noSignalUntilDate)}`;
  return 'Tell followers you’re back in signal';
}

export function createTripEditHandler({ callFunction, queryStore }: CoreServices): WriteHandler<TripEdit> {
  return {
    name: 'tripEdits',
    schema: tripEditSchema,
    getDocumentKey: (edit) => edit.tripId,
    describeWrite: describeTripEdit,
    async sendWrite(edit, { uid }) {
      await callFunction(UPDATE_TRIP, edit);
      await queryStore.updateValue(
        getTripsQuery(uid),
        (trips) => trips && applyTripWrites(trips, [edit], []),
      );
    },
  };
}

/** A stop has its own queue and document key, so that no edit or event can delay it. */
export function createTripStopHandler({ callFunction, queryStore }: CoreServices): WriteHandler<TripStop> {
  return {
    name: 'tripStops',
    schema: tripStopSchema,
    getDocumentKey: (stop) => `${stop.tripId}/stop`,
    describeWrite: () => 'Stop sharing your trip. Its link works until this is sent.',
    async sendWrite(stop, { uid }) {
      await callFunction(STOP_TRIP, stop);
      await queryStore.updateValue(
        getTripsQuery(uid),
        (trips) => trips && applyTripWrites(trips, [], [stop]),
      );
    },
  };
}
