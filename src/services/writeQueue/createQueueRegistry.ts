import { createStore, type StoreApi } from 'zustand/vanilla';
import { createWriteQueue } from './createWriteQueue';
import type { QueueEntry, WriteHandler, WriteQueue, WriteQueueDependencies } from './WriteQueue';

/** A queue entry of any kind, as the user sees it. */
export interface UnsentChange {
  key: string;
  sequence: number;
  uid: string;
  write: unknown;
  description: string;
  rejectionMessage: string | null;
  /** True while an earlier change to the same document is rejected. */
  isBlocked: boolean;
  retryChange(): Promise<void>;
  discardChange(): Promise<void>;
}

export interface QueueRegistry {
  /** The unsent changes of every queue and account, oldest first. */
  store: StoreApi<{ changes: UnsentChange[] }>;
  createQueue<Write>(handler: WriteHandler<Write>): WriteQueue<Write>;
  /** Removes the entries of a deleted account, without rollback writes. */
  discardUserChanges(uid: string): Promise<void>;
}

async function discardWithRollback<Write>(
  queue: WriteQueue<Write>,
  handler: WriteHandler<Write>,
  { sequence, uid, write }: QueueEntry<Write>,
): Promise<void> {
  const rollbackWrite = handler.createRollbackWrite?.(write);
  if (rollbackWrite) await queue.enqueueWrites(uid, [rollbackWrite]);
  await queue.discardEntry(sequence);
}

function createUnsentChange<Write>(
  queue: WriteQueue<Write>,
  handler: WriteHandler<Write>,
  entry: QueueEntry<Write>,
): UnsentChange {
  const { sequence, uid, write, rejectionMessage } = entry;
  return {
    key: `${handler.name}/${sequence}`,
    sequence,
    uid,
    write,
    description: handler.describeWrite(write),
    rejectionMessage,
    isBlocked: rejectionMessage === null && queue.findRejectedEntry(entry) !== undefined,
    retryChange: () => queue.retryEntry(sequence),
    discardChange: () => discardWithRollback(queue, handler, entry),
  };
}

export function createQueueRegistry(dependencies: WriteQueueDependencies): QueueRegistry {
  const store = createStore<{ changes: UnsentChange[] }>(() => ({ changes: [] }));
  const changesByQueueName = new Map<string, UnsentChange[]>();
  const queues: Pick<WriteQueue<unknown>, 'loadEntries' | 'discardEntry'>[] = [];

  function setQueueChanges(queueName: string, queueChanges: UnsentChange[]): void {
    changesByQueueName.set(queueName, queueChanges);
    const changes = [...changesByQueueName.values()]
      .flat()
      .sort((first, second) => first.sequence - second.sequence);
    store.setState({ changes });
  }

  return {
    store,
    createQueue(handler) {
      const queue = createWriteQueue(dependencies, handler);
      queues.push(queue);
      queue.store.subscribe(({ entries }) => {
        const queueChanges = entries.map((entry) => createUnsentChange(queue, handler, entry));
        setQueueChanges(handler.name, queueChanges);
      });
      return queue;
    },
    async discardUserChanges(uid) {
      for (const queue of queues) {
        const entries = await queue.loadEntries(uid);
        await Promise.all(entries.map(({ sequence }) => queue.discardEntry(sequence)));
      }
    },
  };
}
