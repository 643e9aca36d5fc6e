import { object, string } from 'yup';
import { createStore } from 'zustand/vanilla';
import { createInMemoryStorage } from '../../../test/support/createInMemoryStorage';
import { createLifecycle } from '../createLifecycle';
import { NetworkError, RejectionError, StorageError } from '../errors';
import { createLocalStore } from '../storage/createLocalStore';
import { createWriteQueue } from './createWriteQueue';

const FIRST_WRITE = { documentId: 'a', text: 'first' };
const SECOND_WRITE = { documentId: 'a', text: 'second' };
const OTHER_DOCUMENT_WRITE = { documentId: 'b', text: 'other' };

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function createStalledRequest() {
  return new Promise(() => undefined);
}

function startQueue({ storage = createInMemoryStorage(), isOnline = true, authenticatedUid = 'aroha' } = {}) {
  const connectivity = {
    store: createStore(() => ({ isOnline })),
    onResume: jest.fn(),
    recoverFromStall: jest.fn(),
  };
  const session = { store: createStore(() => ({ authenticatedUid })) };
  const crashReporter = { recordError: jest.fn() };
  const handler = {
    name: 'notes',
    schema: object({ documentId: string().required(), text: string().required() }),
    getDocumentKey: (write) => write.documentId,
    uploadFiles: jest.fn(async () => undefined),
    sendWrite: jest.fn(async () => undefined),
    releaseWrite: jest.fn(async () => undefined),
  };
  const localStore = createLocalStore(storage, crashReporter);
  const queue = createWriteQueue(
    { connectivity, crashReporter, lifecycle: createLifecycle(crashReporter), localStore, session },
    handler,
  );

  return {
    ...handler,
    queue,
    session,
    storage,
    crashReporter,
    resumeSending() {
      connectivity.store.setState({ isOnline: true });
      connectivity.onResume.mock.lastCall[0]();
    },
    /** Advances the timers by `elapsedMs`, and resolves with the text of each attempt so far. */
    async getSentTexts(elapsedMs = 0) {
      await jest.advanceTimersByTimeAsync(elapsedMs);
      return handler.sendWrite.mock.calls.map(([write]) => write.text);
    },
  };
}

describe('storage', () => {
  test('stores each entry under its own key', async () => {
    const { queue, storage } = startQueue({ isOnline: false });

    await queue.enqueueWrites('aroha', [FIRST_WRITE, SECOND_WRITE]);

    expect(storage.values.size).toBe(2);
  });

  test('rejects and sends nothing when an entry cannot be stored', async () => {
    const { queue, storage, getSentTexts } = startQueue();
    storage.capacity = 0;

    await expect(queue.enqueueWrites('aroha', [FIRST_WRITE])).rejects.toThrow(StorageError);

    expect(await getSentTexts()).toEqual([]);
  });

  test('sends stored entries in order at the next launch', async () => {
    const { queue, storage } = startQueue({ isOnline: false });
    await queue.enqueueWrites('aroha', [FIRST_WRITE, SECOND_WRITE]);

    expect(await startQueue({ storage }).getSentTexts()).toEqual(['first', 'second']);
  });

  test('reports a corrupt entry and sends the others', async () => {
    const { queue, storage } = startQueue({ isOnline: false });
    await queue.enqueueWrites('aroha', [FIRST_WRITE, SECOND_WRITE]);
    storage.values.set([...storage.values.keys()][0], '{"version":1,');

    const { crashReporter, getSentTexts } = startQueue({ storage });

    expect(await getSentTexts()).toEqual(['second']);
    expect(crashReporter.recordError).toHaveBeenCalledTimes(1);
  });

  test('removes an acknowledged entry and releases its files', async () => {
    const { queue, storage, releaseWrite } = startQueue();

    await queue.enqueueWrites('aroha', [FIRST_WRITE]);
    await jest.advanceTimersByTimeAsync(0);

    expect(storage.values.size).toBe(0);
    expect(releaseWrite).toHaveBeenCalledWith(FIRST_WRITE);
  });
});

describe('ordering', () => {
  test.each([
    ['stalled', createStalledRequest],
    ['rejected', () => Promise.reject(new RejectionError('Refused'))],
  ])('a %s entry blocks its own document and no other', async (_description, sendFirstWrite) => {
    const { queue, sendWrite, getSentTexts } = startQueue();
    sendWrite.mockImplementationOnce(sendFirstWrite);

    await queue.enqueueWrites('aroha', [FIRST_WRITE, SECOND_WRITE, OTHER_DOCUMENT_WRITE]);

    expect(await getSentTexts()).toEqual(['first', 'other']);
  });
});

describe('retries', () => {
  test('makes no attempt during three days offline', async () => {
    const { queue, getSentTexts } = startQueue({ isOnline: false });

    await queue.enqueueWrites('aroha', [FIRST_WRITE]);

    expect(await getSentTexts(3 * 86_400_000)).toEqual([]);
  });

  test('doubles the delay after each failure', async () => {
    const { queue, sendWrite, getSentTexts } = startQueue();
    sendWrite.mockRejectedValue(new NetworkError('Connection reset'));

    await queue.enqueueWrites('aroha', [FIRST_WRITE]);

    expect(await getSentTexts(1000 + 2000 + 4000)).toHaveLength(4);
  });

  test('skips the delay when sending resumes', async () => {
    const { queue, sendWrite, resumeSending, getSentTexts } = startQueue();
    sendWrite.mockRejectedValueOnce(new NetworkError('Connection reset'));
    await queue.enqueueWrites('aroha', [FIRST_WRITE]);
    await jest.advanceTimersByTimeAsync(0);

    resumeSending();

    expect(await getSentTexts()).toEqual(['first', 'first']);
  });

  test('retries an attempt that times out', async () => {
    const { queue, sendWrite, getSentTexts } = startQueue();
    sendWrite.mockImplementationOnce(createStalledRequest);

    await queue.enqueueWrites('aroha', [FIRST_WRITE, SECOND_WRITE]);

    expect(await getSentTexts(21_000)).toEqual(['first', 'first', 'second']);
  });

  test('does not count the time of an upload towards the timeout', async () => {
    const { queue, uploadFiles, getSentTexts } = startQueue();
    uploadFiles.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 3_600_000)));

    await queue.enqueueWrites('aroha', [FIRST_WRITE]);

    expect(await getSentTexts(3_600_000)).toEqual(['first']);
  });
});

describe('rejection', () => {
  async function startWithRejectedEntry() {
    const fixture = startQueue();
    fixture.sendWrite.mockRejectedValueOnce(new RejectionError('Slow down'));
    await fixture.queue.enqueueWrites('aroha', [FIRST_WRITE, SECOND_WRITE]);
    await jest.advanceTimersByTimeAsync(0);
    return { ...fixture, sequence: fixture.queue.store.getState().entries[0].sequence };
  }

  test('keeps the write and the message across a restart', async () => {
    const { storage } = await startWithRejectedEntry();

    const [entry] = await startQueue({ storage }).queue.loadEntries('aroha');

    expect(entry).toMatchObject({ write: FIRST_WRITE, rejectionMessage: 'Slow down' });
  });

  test('finds the rejected entry for the entries of its document only', async () => {
    const { queue, sendWrite } = await startWithRejectedEntry();
    sendWrite.mockImplementationOnce(createStalledRequest);
    await queue.enqueueWrites('aroha', [OTHER_DOCUMENT_WRITE]);

    const entries = await queue.loadEntries('aroha');

    expect(entries.map(queue.findRejectedEntry)).toEqual([entries[0], entries[0], undefined]);
  });

  test('sends the entry again on retry', async () => {
    const { queue, sequence, getSentTexts } = await startWithRejectedEntry();

    await queue.retryEntry(sequence);

    expect(await getSentTexts()).toEqual(['first', 'first', 'second']);
  });

  test('continues with the next entry on discard', async () => {
    const { queue, sequence, getSentTexts } = await startWithRejectedEntry();

    await queue.discardEntry(sequence);

    expect(await getSentTexts()).toEqual(['first', 'second']);
  });
});

describe('accounts', () => {
  test.each([null, 'ben'])('does not send while the authenticated uid is %s', async (authenticatedUid) => {
    const { queue, getSentTexts } = startQueue({ authenticatedUid });

    await queue.enqueueWrites('aroha', [FIRST_WRITE]);

    expect(await getSentTexts(60_000)).toEqual([]);
  });

  test('sends once the owner is authenticated', async () => {
    const { queue, session, getSentTexts } = startQueue({ authenticatedUid: null });
    await queue.enqueueWrites('aroha', [FIRST_WRITE]);

    session.store.setState({ authenticatedUid: 'aroha' });

    expect(await getSentTexts()).toEqual(['first']);
  });

  test('cancels an attempt when the account changes', async () => {
    const { queue, sendWrite, session } = startQueue();
    sendWrite.mockImplementationOnce(createStalledRequest);
    await queue.enqueueWrites('aroha', [FIRST_WRITE]);
    await jest.advanceTimersByTimeAsync(0);

    session.store.setState({ authenticatedUid: 'ben' });

    expect(sendWrite.mock.lastCall[1].assertActive).toThrow('no longer active');
  });
});
