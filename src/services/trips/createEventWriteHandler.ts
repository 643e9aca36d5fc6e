import { pendingPhotoSchema, tripEventSchema } from '@fantail/domain';
import { waitForPendingWrites } from 'firebase/firestore';
import { object, type InferType } from 'yup';
import type { CoreServices } from '../createCoreServices';
import { RejectionError } from '../errors';
import type { MediaStore } from '../media/createMediaStore';
import { uploadPhotos } from '../media/uploadPhotos';
import type { WriteHandler } from '../writeQueue/WriteQueue';
import { sendTripEvent } from './sendTripEvent';

/** An update with its photo, or the tombstone of any event. Check-offs are sent by the list queue. */
const eventWriteSchema = object({
  event: tripEventSchema,
  photo: pendingPhotoSchema.nullable().default(null),
});

export type EventWrite = InferType<typeof eventWriteSchema>;

export function createEventWriteHandler(
  core: CoreServices,
  mediaStore: MediaStore,
): WriteHandler<EventWrite> {
  return {
    name: 'tripEvents',
    schema: eventWriteSchema,
    getDocumentKey: ({ event }) => `${event.tripId}/${event.id}`,
    describeWrite: ({ event }) =>
      event.isRemoved ? 'Delete from your trip feed' : `Trip update: “${event.text}”`,
    uploadFiles: ({ photo }, { assertActive }) =>
      uploadPhotos(mediaStore, photo ? [photo] : [], assertActive),
    async sendWrite({ event }, { uid, isRetry, assertActive }) {
      // A timed-out write stays in the SDK's memory. Waiting for it avoids adding one copy for each retry.
      if (isRetry) await waitForPendingWrites(core.firebase.firestore);
      assertActive();
      const outcome = await sendTripEvent(core, uid, event);
      if (outcome === 'tripDeleted' && !event.isRemoved)
        throw new RejectionError('Its trip has been deleted');
    },
    async releaseWrite({ photo }) {
      if (photo) await core.device.fileStore.deleteFile(photo.path);
    },
  };
}
