import { getEmulatorAdmin } from '../../dev/seed/emulatorAdmin';
import type { FunctionContext } from '../../functions/src/common/FunctionContext';
import { createIsolatedProjectId } from '../support/admin';
import { createTestContext } from '../support/createTestContext';

/** Returns a context whose database is empty and has no triggers. */
export function createIsolatedContext() {
  return createTestContext({ firestore: getEmulatorAdmin(createIsolatedProjectId()).firestore });
}

/** Returns `context` with a clock that differs from the real time by `offsetMinutes`. */
export function offsetClock(context: FunctionContext, offsetMinutes: number): FunctionContext {
  return { ...context, getNow: () => new Date(Date.now() + offsetMinutes * 60_000) };
}

/** Returns `context` with a bucket whose deletions reject with "Bucket outage". */
export function injectBucketOutage(context: FunctionContext): FunctionContext {
  const deleteObject = () => Promise.reject(new Error('Bucket outage'));
  return { ...context, mediaBucket: { ...context.mediaBucket, deleteObject } };
}
