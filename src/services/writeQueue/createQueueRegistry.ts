import { createStore, type StoreApi } from 'zustand/vanilla';
import { createWriteQueue } from './createWriteQueue';
import type { WriteHandler, WriteQueue, WriteQueueDependencies } from './WriteQueue';

/** A queue entry of any kind, as the user sees it. */
export interface UnsentChange {
  key: string;
  queueName: string;
  sequence: number;
  uid: string;
  write: unknown;
  description: string;
  rejectionMessage: string | null;
  retryChange(): Promise<void>;
  discardChange(): Promise<void>;
}

export interface QueueRegistry {
  /** The unsent changes of every queue and account, oldest first. */
  store: StoreApi<{ changes: UnsentChange[] }>;
  createQueue<Write>(handler: WriteHandler<Write>): WriteQueue<Write>;
  discardUserChanges(uid: string): Promise<void>;
}

export function createQueueRegistry(dependencies: WriteQueueDependencies): QueueRegistry {
  const store = createStore<{ changes: UnsentChange[] }>(() => ({ changes: [] }));
  const changesByQueueName = new Map<string, UnsentChange[]>();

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
      queue.store.subscribe(({ entries }) => {
        const queueChanges = entries.map(({ sequence, uid, write, rejectionMessage }) => ({
          key: `${handler.name}/${sequence}`,
          queueName: handler.name,
          sequence,
          uid,
          write,
          description: handler.describeWrite(write),
          rejectionMessage,
          retryChange: () => queue.retryEntry(sequence),
          discardChange: () => queue.discardEntry(sequence),
        }));
        setQueueChanges(handler.name, queueChanges);
      });
      return queue;
    },
    async discardUserChanges(uid) {
      const userChanges = store.getState().changes.filter((change) => change.uid === uid);
      await Promise.all(userChanges.map((change) => change.discardChange()));
    },
  };
}
