import { createLazyFirebaseClient, type FirebaseClient } from '../config/firebaseClient';
import type { Adapters } from './Adapters';
import { createSession, type Session } from './auth/createSession';
import { createLifecycle, type Lifecycle } from './createLifecycle';
import { createConnectivity, type Connectivity } from './network/createConnectivity';
import { createFunctionCaller, type FunctionCaller } from './network/createFunctionCaller';
import { createQueryStore, type QueryStore } from './queries/createQueryStore';
import { createLocalStore, type LocalStore } from './storage/createLocalStore';
import { createQueueRegistry, type QueueRegistry } from './writeQueue/createQueueRegistry';

/** The infrastructure that every feature service is built on. */
export interface CoreServices extends Adapters {
  callFunction: FunctionCaller;
  connectivity: Connectivity;
  firebase: FirebaseClient;
  lifecycle: Lifecycle;
  localStore: LocalStore;
  queryStore: QueryStore;
  session: Session;
  writeQueues: QueueRegistry;
}

export function createCoreServices(adapters: Adapters): CoreServices {
  const { crashReporter, device, storage } = adapters;
  const firebase = createLazyFirebaseClient(adapters.createFirebaseClient);
  const lifecycle = createLifecycle(crashReporter);
  const localStore = createLocalStore(storage, crashReporter);
  const connectivity = createConnectivity({ crashReporter, device, firebase, lifecycle });
  const session = createSession({ crashReporter, firebase, lifecycle, localStore });
  const queryStore = createQueryStore(localStore, connectivity);
  const writeQueues = createQueueRegistry({ connectivity, crashReporter, lifecycle, localStore, session });
  const callFunction = createFunctionCaller(firebase, connectivity);

  connectivity.onResume(() => void queryStore.queryClient.refetchQueries({ type: 'active', stale: true }));
  lifecycle.onDispose(() => queryStore.queryClient.clear());

  return {
    ...adapters,
    callFunction,
    connectivity,
    firebase,
    lifecycle,
    localStore,
    queryStore,
    session,
    writeQueues,
  };
}
