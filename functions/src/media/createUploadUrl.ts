import type { CreateUploadUrlRequest, SignedUpload } from '@fantail/domain';
import { HttpsError } from 'firebase-functions/v2/https';
import { requireUser } from '../common/authorization';
import type { CallRequest } from '../common/createCallable';
import type { FunctionContext } from '../common/FunctionContext';
import { runRateLimitedTransaction, type RateLimit } from '../common/rateLimit';
import { createUnattachedFields, getUploadReference, parseUploadRecord } from './uploadRecords';

/** An hour's posts can have 100 photos. The remainder is for trip updates and avatars. */
const UPLOAD_RATE_LIMIT: RateLimit = { name: 'uploads', maxCount: 150, windowMs: 3_600_000 };

/** Creates the upload record or postpones its removal. Resolves with false when the upload is already attached. */
function reserveKey(context: FunctionContext, key: string, uid: string): Promise<boolean> {
  return runRateLimitedTransaction(context, UPLOAD_RATE_LIMIT, uid, async (transaction, recordUsage) => {
    const reference = getUploadReference(context, key);
    const record = parseUploadRecord(await transaction.get(reference));
    if (record === null) {
      recordUsage();
    } else if (record.ownerId === null) {
      throw new HttpsError('unavailable', 'That photo can’t be uploaded just now');
    } else if (record.ownerId !== uid) {
      throw new HttpsError('permission-denied', 'That photo belongs to someone else');
    } else if (record.attachedTo !== null) {
      return false;
    }
    transaction.set(reference, { ownerId: uid, ...createUnattachedFields(context) });
    return true;
  });
}

export async function createUploadUrl(
  context: FunctionContext,
  { data: { key, byteCount }, caller }: CallRequest<CreateUploadUrlRequest>,
): Promise<{ upload: SignedUpload | null }> {
  const { mediaBucket } = context;
  const isReserved = await reserveKey(context, key, await requireUser(context, caller));
  if (!isReserved || (await mediaBucket.hasObject(key))) return { upload: null };
  return { upload: await mediaBucket.signUpload(key, byteCount) };
}
