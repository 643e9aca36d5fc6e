import firebaseConfig from '../firebase.dev.json';

/** The "demo-" prefix makes the Firebase CLI run without an account and refuse calls to live services. */
export const DEV_PROJECT_ID = 'demo-fantail';
export const DEV_API_KEY = 'demo-api-key';
export const LOOPBACK_HOST = '127.0.0.1';

export const DEV_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
  media: 19_090,
  metro: 8081,
  preview: 8082,
};

/** `host` is the address at which the client reaches this machine. */
export function getDevOrigin(serverName: keyof typeof DEV_PORTS, host = LOOPBACK_HOST): string {
  return `http://${host}:${DEV_PORTS[serverName]}`;
}

/** Direct the Admin SDK to the emulators and disable its lookup of cloud credentials. */
export const EMULATOR_VARIABLES = {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${DEV_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${DEV_PORTS.firestore}`,
  GCLOUD_PROJECT: DEV_PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
};
