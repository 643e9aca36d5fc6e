import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { getEmulatorAdmin } from '../../dev/seed/emulatorAdmin';
import { createIsolatedProjectId } from '../support/admin';

const projectId = createIsolatedProjectId();
const databasesByActor = new Map();
let environment: RulesTestEnvironment;

setLogLevel('silent');

beforeAll(async () => {
  environment = await initializeTestEnvironment({
    projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  databasesByActor.set('signedOut', environment.unauthenticatedContext().firestore());
  databasesByActor.set('other', environment.authenticatedContext('other').firestore());
  databasesByActor.set('owner', environment.authenticatedContext('owner').firestore());
  databasesByActor.set('editor', environment.authenticatedContext('editor', { role: 'editor' }).firestore());
});
beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

/** Returns a client that is subject to the rules. A signed-in actor's uid is its name. */
export function getDatabase(actor: 'signedOut' | 'other' | 'owner' | 'editor') {
  return databasesByActor.get(actor);
}

/** Writes documents without the rules. A null value deletes the document. */
export async function seedDocuments(documentsByPath: Record<string, object | null>) {
  const { firestore } = getEmulatorAdmin(projectId);
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(documentsByPath)) {
    if (data) batch.set(firestore.doc(path), data);
    else batch.delete(firestore.doc(path));
  }
  await batch.commit();
}

/** Resolves with false when the rules deny `request`. Any other failure rejects. */
export async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}
