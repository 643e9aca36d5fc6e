import type { Validator } from '@fantail/domain';
import { onSnapshot, type Query, type QuerySnapshot } from 'firebase/firestore';
import type { CoreServices } from '../createCoreServices';
import { listenWithRetry } from '../network/listenWithRetry';
import type { StoredQuery } from './StoredQuery';

interface MirrorOptions<Item> {
  source: Query;
  itemSchema: Validator<Item>;
  destination: StoredQuery<Item[]>;
}

/** Keeps `destination` equal to the server's result for `source`. Returns the unsubscribe function. */
export function mirrorCollection<Item extends { id: string }>(
  { queryStore, crashReporter }: Pick<CoreServices, 'queryStore' | 'crashReporter'>,
  { source, itemSchema, destination }: MirrorOptions<Item>,
): () => void {
  const serverItemsById = new Map<string, Item>();

  function applyDocumentChanges(snapshot: QuerySnapshot): void {
    for (const { type, doc } of snapshot.docChanges({ includeMetadataChanges: true })) {
      try {
        if (type === 'removed') serverItemsById.delete(doc.id);
        else if (!doc.metadata.hasPendingWrites)
          serverItemsById.set(doc.id, itemSchema.validateSync(doc.data()));
      } catch (error) {
        crashReporter.recordError(error);
      }
    }
  }

  async function storeSnapshot(snapshot: QuerySnapshot): Promise<void> {
    applyDocumentChanges(snapshot);
    // Firestore answers an offline listener with an empty snapshot from its in-memory cache.
    if (snapshot.metadata.fromCache) return;
    const pendingIds = new Set(
      snapshot.docs.filter((doc) => doc.metadata.hasPendingWrites).map((doc) => doc.id),
    );
    const itemsById = new Map(serverItemsById);
    await queryStore.updateValue(destination, (storedItems) => {
      // The listener lags behind an acknowledged write, so the stored copy of a pending document is newer.
      storedItems?.filter((item) => pendingIds.has(item.id)).forEach((item) => itemsById.set(item.id, item));
      return [...itemsById.values()];
    });
  }

  return listenWithRetry(crashReporter, (onError) => {
    // A new listener does not report the documents that were deleted before it started.
    serverItemsById.clear();
    return onSnapshot(
      source,
      { includeMetadataChanges: true },
      (snapshot) => void storeSnapshot(snapshot).catch(crashReporter.recordError),
      onError,
    );
  });
}
