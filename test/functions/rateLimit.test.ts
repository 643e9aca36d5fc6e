import { randomUUID } from 'node:crypto';
import { runRateLimitedTransaction } from '../../functions/src/common/rateLimit';
import { createIsolatedContext } from './testContexts';

const RATE_LIMIT = { name: 'test', maxCount: 20, windowMs: 3_600_000 };
const context = createIsolatedContext();

/** Runs a transaction that writes `results/{uid}`. Another call commits during each of its first attempts. */
async function runContendedTransaction(conflictCount: number) {
  const uid = randomUUID();
  const resultReference = context.firestore.doc(`results/${uid}`);
  let attemptCount = 0;
  const [result] = await Promise.allSettled([
    runRateLimitedTransaction(context, RATE_LIMIT, uid, async (transaction, recordUsage) => {
      transaction.set(resultReference, {});
      recordUsage();
      if (attemptCount++ < conflictCount)
        await runRateLimitedTransaction(context, RATE_LIMIT, uid, async (_other, recordOtherUsage) =>
          recordOtherUsage(),
        );
    }),
  ]);
  return { status: result.status, isWritten: (await resultReference.get()).exists };
}

test('commits the last allowed use after a conflict with each of the others', async () => {
  expect(await runContendedTransaction(19)).toEqual({ status: 'fulfilled', isWritten: true });
});

test('writes nothing when concurrent calls reach the limit first', async () => {
  expect(await runContendedTransaction(20)).toEqual({ status: 'rejected', isWritten: false });
});

test('does not repeat a transaction that fails without a conflict', async () => {
  const update = jest.fn().mockRejectedValue(new Error('Bucket outage'));

  await expect(runRateLimitedTransaction(context, RATE_LIMIT, randomUUID(), update)).rejects.toThrow(
    'Bucket outage',
  );

  expect(update).toHaveBeenCalledTimes(1);
});
