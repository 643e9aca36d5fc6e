import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
  uidField,
  type RedeemSignInCodeRequest,
} from '@fantail/domain';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { createHash, randomBytes, randomInt, scryptSync, timingSafeEqual } from 'node:crypto';
import { mixed, number, object, string } from 'yup';
import { isAccountDeleted } from '../common/accountTombstone';
import { CONTENDED_TRANSACTION_OPTIONS } from '../common/contendedTransactionOptions';
import type { CallRequest } from '../common/createCallable';
import { deleteQueryResults } from '../common/deleteQueryResults';
import type { FunctionContext } from '../common/FunctionContext';

const MAX_ATTEMPT_COUNT = 5;
const HASH_BYTES = 32;

const REFUSAL_MESSAGES = {
  incorrect: 'That code isn’t right, or it has already been used. Check it and try again.',
  expired: 'That code has expired. Send yourself a new link.',
  locked: 'Too many wrong codes. Send yourself a new link.',
};

/** A `signInCodes/{hash of the address}` document. */
const signInCodeSchema = object({
  uid: uidField,
  salt: string().required(),
  codeHash: string().required(),
  attemptCount: number().required(),
  expiresAt: mixed((value): value is Timestamp => value instanceof Timestamp).required(),
});

function getCodeReference({ firestore }: FunctionContext, email: string): DocumentReference {
  return firestore.doc(`signInCodes/${createHash('sha256').update(email).digest('hex')}`);
}

/** A code has few possible values, so a fast hash could be reversed before the code expires. */
function hashCode(code: string, salt: string): Buffer {
  return scryptSync(code, salt, HASH_BYTES);
}

/** Returns a new code for a user who has proved that they own `email`. It replaces any earlier code. */
export async function issueSignInCode(context: FunctionContext, email: string, uid: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = randomBytes(16).toString('hex');
  await getCodeReference(context, email).set({
    uid,
    salt,
    codeHash: hashCode(code, salt).toString('hex'),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(context.getNow().getTime() + SIGN_IN_CODE_TTL_MINUTES * 60_000),
  });
  return code;
}

export async function redeemSignInCode(
  context: FunctionContext,
  { data }: CallRequest<RedeemSignInCodeRequest>,
): Promise<{ customToken: string }> {
  const reference = getCodeReference(context, data.email);

  // A refusal is returned rather than thrown, because throwing would roll back attemptCount.
  const result = await context.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists) return 'incorrect';
    const { uid, salt, codeHash, attemptCount, expiresAt } = signInCodeSchema.validateSync(snapshot.data());
    if (attemptCount >= MAX_ATTEMPT_COUNT) return 'locked';
    if (expiresAt.toDate() <= context.getNow()) return 'expired';
    if (!timingSafeEqual(hashCode(data.code, salt), Buffer.from(codeHash, 'hex'))) {
      transaction.update(reference, { attemptCount: attemptCount + 1 });
      return attemptCount + 1 >= MAX_ATTEMPT_COUNT ? 'locked' : 'incorrect';
    }
    transaction.delete(reference);
    // A custom token would recreate the Auth user of a deleted account.
    if (await isAccountDeleted(context.firestore, uid)) return 'incorrect';
    return { customToken: await context.auth.createCustomToken(uid) };
  }, CONTENDED_TRANSACTION_OPTIONS);

  if (typeof result === 'string') throw new HttpsError('permission-denied', REFUSAL_MESSAGES[result]);
  return result;
}

export function deleteSignInCodes({ firestore }: FunctionContext, uid: string): Promise<void> {
  return deleteQueryResults(firestore.collection('signInCodes').where('uid', '==', uid));
}
