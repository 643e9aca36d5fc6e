import type { FunctionContext } from '../common/FunctionContext';
import { ignoreMissingUser } from './ignoreMissingUser';
import { deleteSignInCodes } from './signInCodes';

/** Deletes every means of signing in as `uid`. The codes go first, because redeeming one recreates the Auth user. */
export async function deleteCredentials(context: FunctionContext, uid: string): Promise<void> {
  await deleteSignInCodes(context, uid);
  await context.auth.deleteUser(uid).catch(ignoreMissingUser);
}
