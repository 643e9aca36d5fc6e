import { Timestamp, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { array, number } from 'yup';
import { CONTENDED_TRANSACTION_OPTIONS } from './contendedTransactionOptions';
import type { FunctionContext } from './FunctionContext';

const usageTimesSchema = array(number().required()).default([]);

/** At most `maxCount` uses by one user in any period of `windowMs`. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** The write fails, together with `transaction`, when the document has changed since `usage` was read. */
function writeUsage(
  transaction: Transaction,
  usage: DocumentSnapshot,
  { maxCount, windowMs }: RateLimit,
  nowMs: number,
): void {
  const usageTimesMs = usageTimesSchema
    .validateSync(usage.get('usageTimesMs'))
    .filter((timeMs) => timeMs > nowMs - windowMs);
  if (usageTimesMs.length >= maxCount)
    throw new HttpsError('resource-exhausted', 'Slow down — try again later');

  const fields = {
    usageTimesMs: [...usageTimesMs, nowMs],
    expiresAt: Timestamp.fromMillis(nowMs + windowMs),
  };
  if (usage.exists) transaction.update(usage.ref, fields, { lastUpdateTime: usage.updateTime });
  else transaction.create(usage.ref, fields);
}

/**
 * Runs `update` as a transaction. Its `recordUsage` counts one use by `uid`, or throws "resource-exhausted" at the
 * limit. It is a write, so call it after the last read.
 *
 * The usage is read outside the transaction, because concurrent transactions that all hold its read lock deadlock
 * on their write. An attempt is repeated only when another call has recorded a use, so `maxCount` bounds the attempts.
 */
export async function runRateLimitedTransaction<Result>(
  { firestore, getNow }: FunctionContext,
  rateLimit: RateLimit,
  uid: string,
  update: (transaction: Transaction, recordUsage: () => void) => Promise<Result>,
): Promise<Result> {
  const reference = firestore.doc(`rateLimits/${rateLimit.name}_${uid}`);

  async function runAttempt(usage: DocumentSnapshot): Promise<Result> {
    try {
      return await firestore.runTransaction(
        (transaction) =>
          update(transaction, () => writeUsage(transaction, usage, rateLimit, getNow().getTime())),
        CONTENDED_TRANSACTION_OPTIONS,
      );
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      const currentUsage = await reference.get();
      if (currentUsage.isEqual(usage)) throw error;
      return runAttempt(currentUsage);
    }
  }

  return runAttempt(await reference.get());
}
