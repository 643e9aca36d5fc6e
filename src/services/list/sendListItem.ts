import {
  applyListWrite,
  createCheckOffTombstone,
  getListItemChanges,
  hasNoteConflict,
  listItemSchema,
  type ListItem,
  type ListWrite,
  type TripEvent,
} from '@fantail/domain';
import { doc, getDocFromServer, setDoc, updateDoc, type DocumentReference } from 'firebase/firestore';
import type { CoreServices } from '../createCoreServices';
import { hasErrorCode, RejectionError, WRITE_DENIED_MESSAGE } from '../errors';
import { upsertItem } from '../queries/upsertItem';
import { sendTripEvent } from '../trips/sendTripEvent';
import type { SendContext } from '../writeQueue/WriteQueue';
import { getListQuery } from './listQuery';

const REVISION_FIELDS = ['removalRevision', 'stateRevision', 'positionRevision', 'noteRevision'] as const;

/** Returns the tombstone for the trip that `write` takes `storedItem` out of, or null. */
function createTombstone(storedItem: ListItem | undefined, write: ListWrite): TripEvent | null {
  const item = applyListWrite(storedItem, write);
  return storedItem && item ? createCheckOffTombstone(storedItem, item, new Date()) : null;
}

/** Gives a note the revision after the server's, so that the rules deny it if another note commits first. */
function rebaseNoteWrite(write: ListWrite, serverItem: ListItem, isRetriedByUser: boolean): ListWrite {
  if (hasNoteConflict(serverItem, write) && !isRetriedByUser)
    throw new RejectionError(`Another phone changed this note to “${serverItem.note}”. Retry to replace it.`);
  return { ...write, item: { ...write.item, noteRevision: serverItem.noteRevision + 1 } };
}

function hasSameRevisions(first: ListItem | undefined, second: ListItem | undefined): boolean {
  return REVISION_FIELDS.every((field) => first?.[field] === second?.[field]);
}

/** Writes the fields that `write` changes in `knownItem`. Resolves with false when the server refuses them. */
async function writeChangedFields(
  reference: DocumentReference,
  knownItem: ListItem | undefined,
  write: ListWrite,
): Promise<boolean> {
  const changes = knownItem && getListItemChanges(knownItem, write);
  try {
    if (!changes) await setDoc(reference, write.item);
    else if (Object.keys(changes).length > 0) await updateDoc(reference, changes);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'permission-denied', 'not-found')) return false;
    throw error;
  }
}

/** Applies `queuedWrite` to the server's item and to the stored list, and resolves with the resulting item. */
export async function sendListItem(
  core: CoreServices,
  queuedWrite: ListWrite,
  { uid, isRetriedByUser, assertActive }: SendContext,
): Promise<ListItem | undefined> {
  const { firebase, queryStore } = core;
  const itemId = queuedWrite.item.id;
  const reference = doc(firebase.firestore, 'users', uid, 'listItems', itemId);
  const isNoteWrite = queuedWrite.action === 'setNote';

  async function fetchItem(): Promise<ListItem | undefined> {
    assertActive();
    const snapshot = await getDocFromServer(reference);
    return snapshot.exists() ? listItemSchema.validateSync(snapshot.data()) : undefined;
  }

  /** Repeats with the server's item after a denial, but only when that item differs from `knownItem`. */
  async function commitWrite(knownItem: ListItem | undefined): Promise<ListItem | undefined> {
    const write =
      isNoteWrite && knownItem ? rebaseNoteWrite(queuedWrite, knownItem, isRetriedByUser) : queuedWrite;
    const item = applyListWrite(knownItem, write);
    if (!item) return undefined;

    // The item's `tripId` is the only reference to its event, so the rules require the tombstone first.
    const tombstone = createTombstone(knownItem, write);
    assertActive();
    if (tombstone) await sendTripEvent(core, uid, tombstone).then(assertActive);

    if (!(await writeChangedFields(reference, knownItem, write))) {
      // The rules also deny a write that is based on an outdated item.
      const serverItem = await fetchItem();
      if (hasSameRevisions(serverItem, knownItem)) throw new RejectionError(WRITE_DENIED_MESSAGE);
      return commitWrite(serverItem);
    }
    await queryStore.updateValue(getListQuery(uid), (items) => {
      // The listener can have delivered another device's change during the request.
      const latestItem = items?.find(({ id }) => id === itemId) ?? item;
      return upsertItem(items, { ...latestItem, ...getListItemChanges(latestItem, write) });
    });
    return item;
  }

  const cachedItem = (await queryStore.loadValue(getListQuery(uid)))?.find(({ id }) => id === itemId);
  // The cached item can be outdated, so it must not cause a note conflict or the deletion of an event.
  const needsServerItem = isNoteWrite || createTombstone(cachedItem, queuedWrite) !== null;
  return commitWrite(needsServerItem ? await fetchItem() : cachedItem);
}
