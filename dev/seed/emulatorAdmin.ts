import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { DEV_PROJECT_ID, EMULATOR_VARIABLES } from '../environment';

export interface EmulatorAdmin {
  auth: Auth;
  firestore: Firestore;
}

/** Returns the Admin SDK, connected to the emulators. Each `projectId` has a separate Firestore database. */
export function getEmulatorAdmin(projectId = DEV_PROJECT_ID): EmulatorAdmin {
  Object.assign(process.env, EMULATOR_VARIABLES);
  const app = getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return { auth: getAuth(app), firestore: getFirestore(app) };
}
