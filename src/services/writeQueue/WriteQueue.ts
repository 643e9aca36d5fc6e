import type { Validator } from '@fantail/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { Session } from '../auth/createSession';
import type { CrashReporter } from '../crashReporting/CrashReporter';
import type { Lifecycle } from '../createLifecycle';
import type { Connectivity } from '../network/createConnectivity';
import type { LocalStore } from '../storage/createLocalStore';

export interface QueueEntry<Write> {
  /** Unique within its queue, and ascending in enqueue order. */
  sequence: number;
  uid: string;
  write: Write;
  /** Set when the server refused the write. The entry then waits for `retryEntry` or `discardEntry`. */
  rejectionMessage: string | null;
  /** True once the user has retried the entry after a rejection. */
  isRetriedByUser: boolean;
}

export interface QueueState<Write> {
  isLoaded: boolean;
  /** The entries of every account on the device, in sequence order. */
  entries: QueueEntry<Write>[];
}

export interface SendContext extends Pick<QueueEntry<unknown>, 'uid' | 'isRetriedByUser'> {
  /** True when an earlier attempt in this process failed or timed out. */
  isRetry: boolean;
  /** Throws when the attempt timed out, its entry was discarded or its user signed out. Call before each request. */
  assertActive(): void;
}

/** Defines one kind of queued write. */
export interface WriteHandler<Write> {
  /** Part of the storage key, so it must never change. */
  name: string;
  schema: Validator<Write>;
  /** Writes with the same key are sent in order. Writes with different keys do not wait for each other. */
  getDocumentKey(write: Write): string;
  /** Returns the text that identifies the write to the user. */
  describeWrite(write: Write): string;
  /** Runs before `sendWrite` and has no overall timeout, because it can wait for the uploads of other writes. */
  uploadFiles?(write: Write, context: SendContext): Promise<void>;
  /**
   * Sends the write and stores its result in the query store. Must be idempotent. `RejectionError` marks the entry
   * as rejected; any other error, or `REQUEST_TIMEOUT_MS` without a result, causes a retry with backoff.
   */
  sendWrite(write: Write, context: SendContext): Promise<void>;
  /** Returns the write to send when the user discards `write`, of which an earlier attempt may have committed. */
  createRollbackWrite?(write: Write): Write | undefined;
  /** Deletes the write's files after it is acknowledged or discarded. */
  releaseWrite?(write: Write): Promise<void>;
}

export interface WriteQueue<Write> {
  store: StoreApi<QueueState<Write>>;
  /** Resolves once `writes` are stored on the device for `uid`. Rejects with `StorageError`. */
  enqueueWrites(uid: string, writes: Write[]): Promise<void>;
  /** Enqueues `write` and discards the earlier entries of its document, so that none of them can delay it. */
  replaceWrites(uid: string, write: Write): Promise<void>;
  loadEntries(uid: string): Promise<QueueEntry<Write>[]>;
  /** Returns the rejected entry that stops `entry` from being sent: itself or an earlier one of its document. */
  findRejectedEntry(entry: QueueEntry<Write>): QueueEntry<Write> | undefined;
  retryEntry(sequence: number): Promise<void>;
  discardEntry(sequence: number): Promise<void>;
}

export interface WriteQueueDependencies {
  connectivity: Pick<Connectivity, 'store' | 'onResume' | 'recoverFromStall'>;
  crashReporter: CrashReporter;
  lifecycle: Lifecycle;
  localStore: LocalStore;
  session: Pick<Session, 'store'>;
}
