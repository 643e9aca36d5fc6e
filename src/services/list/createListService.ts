import {
  applyListWrites,
  calculatePositionChanges,
  createAddWrite,
  createCheckOffWrite,
  createListItem,
  createMoveWrite,
  createNoteWrite,
  createRemoveFromTripWrite,
  createRemoveWrite,
  createRestoreWrite,
  createUncheckWrite,
  createShallowSchema,
  createVisitDateWrite,
  getAppendPosition,
  getListItemId,
  listItemSchema,
  type ListItem,
  type ListTarget,
  type ListWrite,
  type Trip,
} from '@fantail/domain';
import { collection } from 'firebase/firestore';
import pLimit from 'p-limit';
import type { CoreServices } from '../createCoreServices';
import { mirrorCollection } from '../queries/mirrorCollection';
import type { TripService } from '../trips/createTripService';
import type { WriteQueue } from '../writeQueue/WriteQueue';
import { createListWriteHandler } from './createListWriteHandler';
import { getListQuery } from './listQuery';

/** Each change resolves once it is stored on the device. None waits for the network. */
export interface ListService {
  queue: WriteQueue<ListWrite>;
  /** Resolves with the user's items, with queued changes applied. Removed items are included. */
  loadItems(uid: string): Promise<ListItem[]>;
  addItems(targets: ListTarget[]): Promise<void>;
  /** Resolves with the trip that the check-off joined. */
  checkOffItem(target: ListTarget): Promise<Trip | undefined>;
  uncheckItem(itemId: string): Promise<void>;
  setVisitDate(itemId: string, visitDate: string): Promise<void>;
  /** Clears the item's `tripId`, so that an Undo cannot recreate its event. Does nothing for an item of another trip. */
  removeItemFromTrip(itemId: string, tripId: string): Promise<void>;
  /** `previousNote` is the text that the user edited. The stored note can have changed since it was shown. */
  setNote(itemId: string, note: string, previousNote: string): Promise<void>;
  reorderItems(orderedItemIds: string[]): Promise<void>;
  removeItem(itemId: string): Promise<void>;
  /** Returns an item to the list with the state that it had in `earlierItem`. */
  restoreItem(earlierItem: ListItem): Promise<void>;
}

function findOrCreateItem(items: ListItem[], target: ListTarget, uid: string, now: Date): ListItem {
  const itemId = getListItemId(target);
  return (
    items.find(({ id }) => id === itemId) ?? createListItem(target, uid, getAppendPosition(items, now), now)
  );
}

export function createListService(core: CoreServices, trips: Pick<TripService, 'loadTrips'>): ListService {
  const { firebase, queryStore, session, writeQueues } = core;
  const queue = writeQueues.createQueue(createListWriteHandler(core));
  const runSerially = pLimit(1);

  session.runWhileAuthenticated((uid) =>
    mirrorCollection(core, {
      source: collection(firebase.firestore, 'users', uid, 'listItems'),
      // The security rules validate each field of these documents.
      itemSchema: createShallowSchema(listItemSchema),
      destination: getListQuery(uid),
    }),
  );

  async function loadItems(uid: string): Promise<ListItem[]> {
    // An acknowledged write reaches the stored items before it leaves the queue, so the queue is read first.
    const writes = (await queue.loadEntries(uid)).map((entry) => entry.write);
    return applyListWrites((await queryStore.loadValue(getListQuery(uid))) ?? [], writes);
  }

  /** Changes run one at a time, so that each is based on the result of the previous one. */
  async function changeList(
    createWrites: (items: ListItem[], now: Date, uid: string) => ListWrite[],
  ): Promise<void> {
    const uid = session.requireUid();
    await runSerially(async () =>
      queue.enqueueWrites(uid, createWrites(await loadItems(uid), new Date(), uid)),
    );
  }

  function changeItem(itemId: string, createWrite: (item: ListItem, now: Date) => ListWrite): Promise<void> {
    return changeList((items, now) =>
      items.filter(({ id }) => id === itemId).map((item) => createWrite(item, now)),
    );
  }

  return {
    queue,
    loadItems,
    addItems: (targets) =>
      changeList((items, now, uid) => {
        const listedIds = new Set(items.filter((item) => !item.isRemoved).map((item) => item.id));
        const addedItems: ListItem[] = [];
        for (const target of targets.filter((candidate) => !listedIds.has(getListItemId(candidate)))) {
          addedItems.push(findOrCreateItem([...items, ...addedItems], target, uid, now));
        }
        return addedItems.map((item) => createAddWrite(item, now));
      }),
    async checkOffItem(target) {
      const activeTrip = (await trips.loadTrips(session.requireUid())).find((trip) => trip.active);
      await changeList((items, now, uid) => {
        const item = findOrCreateItem(items, target, uid, now);
        return item.state === 'done' ? [] : [createCheckOffWrite(item, activeTrip?.id ?? null, now)];
      });
      return activeTrip;
    },
    uncheckItem: (itemId) => changeItem(itemId, createUncheckWrite),
    async setVisitDate(itemId, visitDate) {
      const userTrips = await trips.loadTrips(session.requireUid());
      await changeItem(itemId, (item, now) => {
        const trip = userTrips.find(({ id }) => id === item.tripId);
        return createVisitDateWrite(item, visitDate, trip, now);
      });
    },
    removeItemFromTrip: (itemId, tripId) =>
      changeList((items, now) =>
        items
          .filter((item) => item.id === itemId && item.tripId === tripId)
          .map((item) => createRemoveFromTripWrite(item, now)),
      ),
    setNote: (itemId, note, previousNote) =>
      changeItem(itemId, (item, now) => createNoteWrite({ ...item, note: previousNote }, note, now)),
    reorderItems: (orderedItemIds) =>
      changeList((items, now) => {
        const itemsById = new Map(items.map((item) => [item.id, item]));
        const orderedItems = orderedItemIds.flatMap((id) => itemsById.get(id) ?? []);
        return calculatePositionChanges(orderedItems).flatMap(({ id, position }) => {
          const item = itemsById.get(id);
          return item ? [createMoveWrite(item, position, now)] : [];
        });
      }),
    removeItem: (itemId) => changeItem(itemId, createRemoveWrite),
    restoreItem: (earlierItem) =>
      changeItem(earlierItem.id, (item, now) => createRestoreWrite(item, earlierItem, now)),
  };
}
