import { createUpdateEvent } from '@fantail/domain';
import { randomUUID } from 'node:crypto';

export function createTripUpdate(tripId: string, timeMs = Date.now()) {
  return createUpdateEvent(
    { id: randomUUID(), tripId, text: 'Kia ora', placeId: null, photoKey: null },
    new Date(timeMs),
  );
}
