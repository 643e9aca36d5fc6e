import { parseArgs } from 'node:util';
import { SET_USER_ROLE } from '@fantail/domain';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { findAuthUser, writeUserRole } from '../../functions/src/editor/userRoles';
import { initializeProject, runOperatorCommand } from '../operatorCommand';

const USAGE = `Usage: npm run editor:grant -- EMAIL [--project ID]

Gives the editor role to the account with the address EMAIL, and creates the account when there is none.

  --project ID  The Firebase project. Default: FIREBASE_PROJECT_ID`;

async function grantEditorRole(): Promise<void> {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, help: { type: 'boolean' } },
  });
  if (options.help) return console.log(USAGE);
  if (positionals.length !== 1) throw new Error(USAGE);
  const { email, role } = SET_USER_ROLE.requestSchema.validateSync({ email: positionals[0], role: 'editor' });

  const app = initializeProject(options.project);
  const auth = getAuth(app);
  // The new account has no credential, so only the owner of the address can sign in to it.
  const authUser =
    (await findAuthUser(auth.getUserByEmail(email))) ??
    (await auth.createUser({ email, emailVerified: true }));
  await writeUserRole({ auth, firestore: getFirestore(app), getNow: () => new Date() }, authUser, role);
  console.log(`${email} is an editor. Editor mode is on the Profile tab.`);
}

void runOperatorCommand(grantEditorRole);
