import { parseArgs } from 'node:util';
import { emailField } from '@fantail/domain';
import { getAuth, type Auth, type UserRecord } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { ignoreMissingUser } from '../../functions/src/accounts/ignoreMissingUser';
import { writeUserRole } from '../../functions/src/editor/userRoles';
import { initializeProject, runOperatorCommand } from '../operatorCommand';

const USAGE = `Usage: npm run editor:grant -- EMAIL [--project ID]

Gives the editor role to the account with the address EMAIL, and creates the account when there is none.

  --project ID  The Firebase project. Default: FIREBASE_PROJECT_ID`;

async function ensureAuthUser(auth: Auth, email: string): Promise<UserRecord> {
  const existingUser = await auth.getUserByEmail(email).catch(ignoreMissingUser);
  if (existingUser) return existingUser;
  console.log(`No account has the address ${email}. Creating one.`);
  // The new account has no credential, so only the owner of the address can sign in to it.
  return auth.createUser({ email, emailVerified: true });
}

async function grantEditorRole(): Promise<void> {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, help: { type: 'boolean' } },
  });
  if (options.help) return console.log(USAGE);
  if (positionals.length !== 1)
    throw new Error(`Expected one address, received ${JSON.stringify(positionals)}\n\n${USAGE}`);
  const email = emailField.validateSync(positionals[0]);

  const app = initializeProject(options.project);
  const auth = getAuth(app);
  const authUser = await ensureAuthUser(auth, email);
  await writeUserRole({ auth, firestore: getFirestore(app), getNow: () => new Date() }, authUser, 'editor');
  console.log(`${email} is an editor. Editor mode is on the Profile tab.`);
}

void runOperatorCommand(grantEditorRole);
