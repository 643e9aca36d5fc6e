import type { SetAvatarRequest, User } from '@fantail/domain';
import { HttpsError } from 'firebase-functions/v2/https';
import { number, object, string } from 'yup';
import { requireUser } from '../common/authorization';
import type { CallRequest } from '../common/createCallable';
import type { FunctionContext } from '../common/FunctionContext';
import { attachUploads, deleteUploads, releaseUploads } from '../media/uploadRecords';
import { ensureUserProfile } from './ensureUserProfile';

/** The fields of `users/{uid}` that are absent until the first photo change. */
const avatarStateSchema = object({
  avatarKey: string().nullable().default(null),
  avatarRevision: number().default(0),
});

function getAvatarUrl({ mediaBucket }: FunctionContext, key: string | null): string | null {
  return key === null ? null : mediaBucket.getPublicUrl(key);
}

/** Replaces or removes the caller's photo and deletes the previous one. A repeated or late call changes nothing. */
export async function setAvatar(
  context: FunctionContext,
  { data: { photoKey, revision }, caller }: CallRequest<SetAvatarRequest>,
): Promise<Pick<User, 'avatarUrl' | 'avatarRevision'>> {
  const { id: uid, isSuspended } = await ensureUserProfile(context, await requireUser(context, caller));
  if (isSuspended && photoKey !== null)
    throw new HttpsError(
      'permission-denied',
      'You can’t add a profile photo while your account is suspended',
    );
  const reference = context.firestore.doc(`users/${uid}`);

  const { unusedKeys, ...response } = await context.firestore.runTransaction(async (transaction) => {
    const { avatarKey, avatarRevision } = avatarStateSchema.validateSync(
      (await transaction.get(reference)).data(),
    );
    if (revision <= avatarRevision)
      return { avatarUrl: getAvatarUrl(context, avatarKey), avatarRevision, unusedKeys: [] };
    const replacedKeys = avatarKey === null || avatarKey === photoKey ? [] : [avatarKey];
    const keys = photoKey === null ? [] : [photoKey];
    await attachUploads(context, transaction, { keys, ownerId: uid, documentPath: reference.path });
    releaseUploads(context, transaction, replacedKeys);
    const fields = { avatarUrl: getAvatarUrl(context, photoKey), avatarRevision: revision };
    transaction.update(reference, { ...fields, avatarKey: photoKey });
    return { ...fields, unusedKeys: replacedKeys };
  });

  await deleteUploads(context, unusedKeys);
  return response;
}
