import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClient, type FirebaseClient } from '../src/config/firebaseClient';
import { DEV_API_KEY, DEV_PORTS, DEV_PROJECT_ID } from './environment';

interface EmulatorClientOptions {
  host: string;
  persistence: Persistence;
  ports?: Record<'auth' | 'firestore' | 'functions', number>;
  appName?: string;
  projectId?: string;
}

export function createEmulatorClient({
  host,
  persistence,
  ports = DEV_PORTS,
  appName,
  projectId = DEV_PROJECT_ID,
}: EmulatorClientOptions): FirebaseClient {
  const client = createFirebaseClient({ projectId, apiKey: DEV_API_KEY }, persistence, appName);
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}
