import { listWriteSchema, type ListWrite } from '@fantail/domain';
import { waitForPendingWrites } from 'firebase/firestore';
import type { CoreServices } from '../createCoreServices';
import { sendTripEvent } from '../trips/sendTripEvent';
import type { SendContext, WriteHandler } from '../writeQueue/WriteQueue';
import { describeListWrite } from './describeListWrite';
import { sendListItem } from './sendListItem';

export function createListWriteHandler(core: CoreServices): WriteHandler<ListWrite> {
  async function sendWrite(write: ListWrite, context: SendContext): Promise<void> {
    // A timed-out write stays in the SDK's memory. Waiting for it avoids adding one copy for each retry.
    if (context.isRetry) await waitForPendingWrites(core.firebase.firestore);
    const item = await sendListItem(core, write, context);

    const { tripEvent } = write;
    // The event is skipped when a newer change has taken the item out of the trip.
    if (tripEvent && !tripEvent.isRemoved && item?.tripId === tripEvent.tripId) {
      context.assertActive();
      await sendTripEvent(core, context.uid, tripEvent);
    }
  }

  return {
    name: 'list',
    schema: listWriteSchema,
    getDocumentKey: (write) => write.item.id,
    describeWrite: describeListWrite,
    sendWrite,
  };
}
