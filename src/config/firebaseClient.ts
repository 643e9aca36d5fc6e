import { FUNCTIONS_REGION } from '@fantail/domain';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import memoizeOne from 'memoize-one';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

/** Calls `createClient` on first access, so that the Firebase SDK is not evaluated before the first screen. */
export function createLazyFirebaseClient(createClient: () => FirebaseClient): FirebaseClient {
  const getClient = memoizeOne(createClient);
  return {
    get auth() {
      return getClient().auth;
    },
    get firestore() {
      return getClient().firestore;
    },
    get functions() {
      return getClient().functions;
    },
  };
}
