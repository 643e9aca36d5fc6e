import type { QueueEntry } from './WriteQueue';

/** Returns the oldest entry of each of the user's documents, unless that entry was rejected. */
export function selectSendableEntries<Write>(
  entries: QueueEntry<Write>[],
  uid: string,
  getDocumentKey: (write: Write) => string,
): QueueEntry<Write>[] {
  const oldestEntriesByKey = new Map<string, QueueEntry<Write>>();
  for (const entry of entries) {
    const documentKey = getDocumentKey(entry.write);
    if (entry.uid === uid && !oldestEntriesByKey.has(documentKey)) oldestEntriesByKey.set(documentKey, entry);
  }
  return [...oldestEntriesByKey.values()].filter((entry) => entry.rejectionMessage === null);
}
