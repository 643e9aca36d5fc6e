import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { array, number } from 'yup';
import type { FunctionContext } from './FunctionContext';

/** A burst of calls contends for one document, which can exhaust the default of 5 attempts. */
export const CONTENDED_TRANSACTION_OPTIONS = { maxAttempts: 10 };

const usageTimesSchema = array(number().required()).default([]);

/** At most `maxCount` uses by one subject in any period of `windowMs`. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/**
 * Throws "resource-exhausted" when `subjectId` has reached the limit. Otherwise returns a function that records
 * one use. Call it after the last read of `transaction`, because Firestore allows no read after a write.
 */
export async function checkRateLimit(
  { firestore, getNow }: FunctionContext,
  transaction: Transaction,
  { name, maxCount, windowMs }: RateLimit,
  subjectId: string,
): Promise<() => void> {
  const reference = firestore.doc(`rateLimits/${name}_${subjectId}`);
  const snapshot = await transaction.get(reference);
  const nowMs = getNow().getTime();
  const usageTimesMs = usageTimesSchema
    .validateSync(snapshot.get('usageTimesMs'))
    .filter((timeMs) => timeMs > nowMs - windowMs);
  if (usageTimesMs.length >= maxCount)
    throw new HttpsError('resource-exhausted', 'Slow down — try again later');

  return function recordUsage(): void {
    transaction.set(reference, {
      usageTimesMs: [...usageTimesMs, nowMs],
      expiresAt: Timestamp.fromMillis(nowMs + windowMs),
    });
  };
}
