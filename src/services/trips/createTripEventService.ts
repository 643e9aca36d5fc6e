import { createEventTombstone, createUpdateEvent, type TripEvent } from '@fantail/domain';
import type { CoreServices } from '../createCoreServices';
import type { MediaStore } from '../media/createMediaStore';
import { createPendingPhoto } from '../media/uploadPhotos';
import type { WriteQueue } from '../writeQueue/WriteQueue';
import { createEventWriteHandler, type EventWrite } from './createEventWriteHandler';

interface TripUpdate {
  tripId: string;
  text: string;
  placeId?: string;
  photoPath?: string;
}

/** Each change resolves once it is stored on the device. None waits for the network. */
export interface TripEventService {
  queue: WriteQueue<EventWrite>;
  shareUpdate(update: TripUpdate): Promise<void>;
  deleteEvent(event: TripEvent): Promise<void>;
}

export function createTripEventService(core: CoreServices, mediaStore: MediaStore): TripEventService {
  const { device, session } = core;
  const queue = core.writeQueues.createQueue(createEventWriteHandler(core, mediaStore));

  return {
    queue,
    async shareUpdate({ tripId, text, placeId = null, photoPath }) {
      const photo = photoPath ? createPendingPhoto(device, photoPath) : null;
      const fields = { id: device.createUuid(), tripId, text, placeId, photoKey: photo?.key ?? null };
      await queue.enqueueWrites(session.requireUid(), [
        { event: createUpdateEvent(fields, new Date()), photo },
      ]);
    },
    async deleteEvent(event) {
      // An unsent update needs a tombstone too, because an earlier attempt to send it can still commit.
      const tombstone = createEventTombstone(event, new Date());
      await queue.replaceWrites(session.requireUid(), { event: tombstone, photo: null });
    },
  };
}
