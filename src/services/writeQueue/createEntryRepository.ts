import { getNextRevision, uidField, type Validator } from '@fantail/domain';
import pLimit from 'p-limit';
import { boolean, mixed, number, object, string } from 'yup';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalStore } from '../storage/createLocalStore';
import { getUserKey } from '../storage/storageKeys';
import type { QueueEntry, QueueState, WriteHandler } from './WriteQueue';

const untypedEntrySchema = object({
  sequence: number().required(),
  uid: uidField,
  write: mixed().required(),
  rejectionMessage: string().defined().nullable(),
  isRetriedByUser: boolean().required(),
});

/** The entries of one queue, each under its own storage key. `store` changes only after storage has. */
export interface EntryRepository<Write> {
  store: StoreApi<QueueState<Write>>;
  loadEntries(): Promise<QueueEntry<Write>[]>;
  addEntries(uid: string, writes: Write[]): Promise<void>;
  /** Does nothing when the entry has been removed. */
  updateEntry(sequence: number, changes: Partial<QueueEntry<Write>>): Promise<void>;
  removeEntry(sequence: number): Promise<QueueEntry<Write> | undefined>;
}

export function createEntryRepository<Write>(
  localStore: LocalStore,
  { name, schema }: Pick<WriteHandler<Write>, 'name' | 'schema'>,
): EntryRepository<Write> {
  const store = createStore<QueueState<Write>>(() => ({ isLoaded: false, entries: [] }));
  const runSerially = pLimit(1);
  let lastSequence = 0;

  const entrySchema: Validator<QueueEntry<Write>> = {
    validateSync(value) {
      const entry = untypedEntrySchema.validateSync(value);
      return { ...entry, write: schema.validateSync(entry.write) };
    },
  };

  function getEntryKey({ uid, sequence }: QueueEntry<Write>): string {
    return getUserKey(uid, `queue/${name}/${sequence}`);
  }

  async function restoreEntries(): Promise<void> {
    const keys = (await localStore.listKeys()).filter((key) => key.includes(`/queue/${name}/`));
    const storedEntries = await Promise.all(keys.map((key) => localStore.readValue(key, entrySchema)));
    const entries = storedEntries
      .filter((entry) => entry !== null)
      .sort((first, second) => first.sequence - second.sequence);
    lastSequence = entries.at(-1)?.sequence ?? 0;
    store.setState({ isLoaded: true, entries });
  }

  function runWithEntries<Result>(
    operation: (entries: QueueEntry<Write>[]) => Promise<Result>,
  ): Promise<Result> {
    return runSerially(async () => {
      if (!store.getState().isLoaded) await restoreEntries();
      return operation(store.getState().entries);
    });
  }

  function createEntry(uid: string, write: Write): QueueEntry<Write> {
    lastSequence = getNextRevision(lastSequence, new Date());
    // An invalid write fails here, where the user is told, and not at the next launch, where it is quarantined.
    const validWrite = schema.validateSync(write);
    return { sequence: lastSequence, uid, write: validWrite, rejectionMessage: null, isRetriedByUser: false };
  }

  return {
    store,
    loadEntries: () => runWithEntries(async (entries) => entries),
    addEntries: (uid, writes) =>
      runWithEntries(async (entries) => {
        const newEntries = writes.map((write) => createEntry(uid, write));
        await localStore.writeValues(newEntries.map((entry) => [getEntryKey(entry), entry]));
        store.setState({ entries: [...entries, ...newEntries] });
      }),
    updateEntry: (sequence, changes) =>
      runWithEntries(async (entries) => {
        const entry = entries.find((candidate) => candidate.sequence === sequence);
        if (!entry) return;
        const updatedEntry = { ...entry, ...changes };
        await localStore.writeValue(getEntryKey(entry), updatedEntry);
        store.setState({ entries: entries.with(entries.indexOf(entry), updatedEntry) });
      }),
    removeEntry: (sequence) =>
      runWithEntries(async (entries) => {
        const entry = entries.find((candidate) => candidate.sequence === sequence);
        if (!entry) return undefined;
        await localStore.removeValue(getEntryKey(entry));
        store.setState({ entries: entries.filter((candidate) => candidate !== entry) });
        return entry;
      }),
  };
}
