import type { EditorList, SetUserRoleRequest, User } from '@fantail/domain';
import type { UserRecord } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/v2/https';
import { ensureUserProfile } from '../accounts/ensureUserProfile';
import { ignoreMissingUser } from '../accounts/ignoreMissingUser';
import type { FunctionContext } from '../common/FunctionContext';
import { readUserSummaries } from './readUserSummaries';

/** Writes the custom claim first, because the app refreshes its ID token when the stored role changes. */
export async function writeUserRole(
  context: Pick<FunctionContext, 'auth' | 'firestore' | 'getNow'>,
  { uid, emailVerified, customClaims }: UserRecord,
  role: User['role'],
): Promise<void> {
  // Anyone can register an unverified account with another person's address through the Auth REST API.
  if (role === 'editor' && !emailVerified)
    throw new HttpsError(
      'failed-precondition',
      'That address isn’t verified. Ask them to sign in with an email link first.',
    );
  await ensureUserProfile(context, uid);
  await context.auth.setCustomUserClaims(uid, { ...customClaims, role });
  await context.firestore.doc(`users/${uid}`).update({ role });
}

export async function listEditors({ auth, firestore }: FunctionContext): Promise<EditorList> {
  const users = await readUserSummaries(firestore.collection('users').where('role', '==', 'editor'));
  const editors = await Promise.all(
    users.map(async (user) => ({
      ...user,
      email: (await auth.getUser(user.id).catch(ignoreMissingUser))?.email ?? '',
    })),
  );
  return { editors };
}

/** An editor cannot change their own role, so that the last editor cannot remove themselves. */
export async function setUserRole(
  context: FunctionContext,
  { email, role }: SetUserRoleRequest,
  editorUid: string,
): Promise<EditorList> {
  const authUser = await context.auth.getUserByEmail(email).catch(ignoreMissingUser);
  if (!authUser) throw new HttpsError('not-found', 'Nobody has signed in to Fantail with that address yet.');
  if (authUser.uid === editorUid)
    throw new HttpsError('failed-precondition', 'Only another editor can change your role.');
  await writeUserRole(context, authUser, role);
  return listEditors(context);
}
