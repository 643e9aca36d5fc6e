import {
  applyListWrite,
  getListItemChanges,
  listItemSchema,
  listWriteSchema,
  type ListItem,
  type ListWrite,
  type TripEvent,
} from '@fantail/domain';
import {
  doc,
  getDocFromServer,
  setDoc,
  updateDoc,
  waitForPendingWrites,
  type DocumentReference,
} from 'firebase/firestore';
import type { CoreServices } from '../createCoreServices';
import { hasErrorCode, RejectionError, WRITE_DENIED_MESSAGE } from '../errors';
import { upsertItem } from '../queries/upsertItem';
import type { SendContext, WriteHandler } from '../writeQueue/WriteQueue';
import { describeListWrite } from './describeListWrite';
import { getListQuery } from './listQuery';

/** Must resolve when the event is superseded or its trip is deleted, so that the list write still succeeds. */
export type TripEventSender = (uid: string, event: TripEvent) => Promise<void>;

/** Writes only the fields that `write` changes in `knownItem`, and resolves with the resulting item. */
async function commitWrite(
  reference: DocumentReference,
  knownItem: ListItem | undefined,
  write: ListWrite,
): Promise<ListItem | undefined> {
  const item = applyListWrite(knownItem, write);
  if (knownItem) {
    const changes = getListItemChanges(knownItem, write);
    if (Object.keys(changes).length > 0) await updateDoc(reference, changes);
  } else if (item) {
    await setDoc(reference, item);
  }
  return item;
}

export function createListWriteHandler(
  { firebase: { firestore }, queryStore }: CoreServices,
  sendTripEvent: TripEventSender,
): WriteHandler<ListWrite> {
  async function sendItem(
    write: ListWrite,
    { uid, assertActive }: SendContext,
  ): Promise<ListItem | undefined> {
    const reference = doc(firestore, 'users', uid, 'listItems', write.item.id);
    const cachedItem = (await queryStore.loadValue(getListQuery(uid)))?.find(
      ({ id }) => id === write.item.id,
    );
    try {
      assertActive();
      return await commitWrite(reference, cachedItem, write);
    } catch (error) {
      if (!hasErrorCode(error, 'permission-denied', 'not-found')) throw error;
    }

    // The rules deny a write that is based on an outdated item. Only a second denial is a real rejection.
    const snapshot = await getDocFromServer(reference);
    const serverItem = snapshot.exists() ? listItemSchema.validateSync(snapshot.data()) : undefined;
    assertActive();
    return commitWrite(reference, serverItem, write);
  }

  async function sendWrite(write: ListWrite, context: SendContext): Promise<void> {
    // A timed-out write stays in the SDK's memory. Waiting for it avoids adding one copy for each retry.
    if (context.isRetry) await waitForPendingWrites(firestore);
    const item = await sendItem(write, context).catch((error: unknown) => {
      throw hasErrorCode(error, 'permission-denied') ? new RejectionError(WRITE_DENIED_MESSAGE) : error;
    });
    if (!item) return;

    await queryStore.updateValue(getListQuery(context.uid), (items) => {
      // The listener can have delivered another device's change during the request.
      const latestItem = items?.find(({ id }) => id === item.id);
      return upsertItem(items, applyListWrite(latestItem ?? item, write) ?? item);
    });

    const { tripEvent } = write;
    const isInTrip = item.tripId === tripEvent?.tripId;
    // The event is skipped when a newer change has reversed the item's trip membership.
    if (tripEvent && tripEvent.isRemoved !== isInTrip) {
      context.assertActive();
      await sendTripEvent(context.uid, tripEvent);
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
