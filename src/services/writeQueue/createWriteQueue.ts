import { NetworkError, RejectionError, isNetworkError } from '../errors';
import { runWithTimeout } from '../network/runWithTimeout';
import { createEntryRepository } from './createEntryRepository';
import { createRetrySchedule } from './createRetrySchedule';
import { selectSendableEntries } from './selectSendableEntries';
import type { QueueEntry, SendContext, WriteHandler, WriteQueue, WriteQueueDependencies } from './WriteQueue';

export function createWriteQueue<Write>(
  { connectivity, crashReporter, lifecycle, localStore, session }: WriteQueueDependencies,
  handler: WriteHandler<Write>,
): WriteQueue<Write> {
  const repository = createEntryRepository(localStore, handler);
  const retrySchedule = createRetrySchedule(flushQueue);
  const activeAttempts = new Map<number, SendContext>();
  let isDisposed = false;

  function getSendingUid(): string | null {
    return isDisposed || !connectivity.store.getState().isOnline
      ? null
      : session.store.getState().authenticatedUid;
  }

  async function removeEntry(sequence: number): Promise<void> {
    const entry = await repository.removeEntry(sequence);
    activeAttempts.delete(sequence);
    if (entry) await handler.releaseWrite?.(entry.write).catch(crashReporter.recordError);
  }

  function createSendContext({ sequence, uid, isRetriedByUser }: QueueEntry<Write>): SendContext {
    const context: SendContext = {
      uid,
      isRetriedByUser,
      isRetry: retrySchedule.getFailureCount(sequence) > 0,
      assertActive() {
        if (activeAttempts.get(sequence) === context && getSendingUid() === uid) return;
        throw new NetworkError(`The attempt to send ${handler.name} entry ${sequence} is no longer active`);
      },
    };
    return context;
  }

  async function attemptSend({ sequence, write }: QueueEntry<Write>, context: SendContext): Promise<void> {
    try {
      if (handler.uploadFiles) await handler.uploadFiles(write, context);
      context.assertActive();
      await runWithTimeout(handler.sendWrite(write, context));
    } catch (error) {
      // A refusal that follows a sign-out says nothing about the write, so it is retried.
      context.assertActive();
      if (error instanceof NetworkError) connectivity.recoverFromStall();
      if (!(error instanceof RejectionError)) throw error;
      return repository.updateEntry(sequence, { rejectionMessage: error.message });
    }
    if (!isDisposed) await removeEntry(sequence);
  }

  async function sendEntry(entry: QueueEntry<Write>): Promise<void> {
    const context = createSendContext(entry);
    activeAttempts.set(entry.sequence, context);
    try {
      await attemptSend(entry, context);
    } catch (error) {
      if (!isNetworkError(error) && !context.isRetry) crashReporter.recordError(error);
      if (!isDisposed) retrySchedule.scheduleRetry(entry.sequence);
    }
    activeAttempts.delete(entry.sequence);
    flushQueue();
  }

  function flushQueue(): void {
    const uid = getSendingUid();
    if (uid === null) return;
    selectSendableEntries(repository.store.getState().entries, uid, handler.getDocumentKey)
      .filter(({ sequence }) => !activeAttempts.has(sequence) && !retrySchedule.isDelayed(sequence))
      .forEach((entry) => void sendEntry(entry));
  }

  function hasSameDocument(entry: QueueEntry<Write>, uid: string, write: Write): boolean {
    return entry.uid === uid && handler.getDocumentKey(entry.write) === handler.getDocumentKey(write);
  }

  function findRejectedEntry({ uid, write }: QueueEntry<Write>): QueueEntry<Write> | undefined {
    const { entries } = repository.store.getState();
    return entries.find((entry) => entry.rejectionMessage !== null && hasSameDocument(entry, uid, write));
  }

  async function replaceWrites(uid: string, write: Write): Promise<void> {
    await repository.addEntries(uid, [write]);
    const { entries } = repository.store.getState();
    const earlierEntries = entries.filter((entry) => hasSameDocument(entry, uid, write)).slice(0, -1);
    await Promise.all(earlierEntries.map(({ sequence }) => removeEntry(sequence))).finally(flushQueue);
  }

  function resumeSending(): void {
    retrySchedule.cancelDelays();
    repository.loadEntries().then(flushQueue, crashReporter.recordError);
  }

  connectivity.onResume(resumeSending);
  session.store.subscribe(resumeSending);
  lifecycle.onDispose(() => {
    isDisposed = true;
    retrySchedule.cancelDelays();
  });
  resumeSending();

  return {
    store: repository.store,
    loadEntries: async (uid) => (await repository.loadEntries()).filter((entry) => entry.uid === uid),
    async enqueueWrites(uid, writes) {
      if (writes.length > 0) await repository.addEntries(uid, writes).then(flushQueue);
    },
    replaceWrites,
    findRejectedEntry,
    retryEntry: (sequence) =>
      repository.updateEntry(sequence, { rejectionMessage: null, isRetriedByUser: true }).then(flushQueue),
    discardEntry: (sequence) => removeEntry(sequence).then(flushQueue),
  };
}
