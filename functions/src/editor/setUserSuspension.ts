import type { SetUserSuspensionRequest } from '@fantail/domain';
import { HttpsError } from 'firebase-functions/v2/https';
import type { FunctionContext } from '../common/FunctionContext';

export async function setUserSuspension(
  { firestore }: FunctionContext,
  { userId, isSuspended }: SetUserSuspensionRequest,
  editorUid: string,
): Promise<object> {
  if (userId === editorUid)
    throw new HttpsError('failed-precondition', 'Only another editor can suspend or reinstate you.');
  const profile = await firestore.doc(`users/${userId}`).get();
  if (!profile.exists) throw new HttpsError('not-found', 'That account has been deleted.');
  await profile.ref.update({ isSuspended });
  return {};
}
