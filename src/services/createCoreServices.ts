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
  lifecycle: Lifecycle;
  localStore: LocalStore;
  queryStore: QueryStore;
  session: Session;
  writeQueues: QueueRegistry;
}

export function createCoreServices(adapters: Adapters): CoreServices {
  const { crashReporter, firebase, storage } = adapters;
  const lifecycle = createLifecycle();
  const localStore = createLocalStore(storage, crashReporter);
  const connectivity = createConnectivity(adapters, lifecycle);
  const session = createSession(adapters, localStore, lifecycle);
  const queryStore = createQueryStore(localStore, connectivity);
  const writeQueues = createQueueRegistry({ connectivity, crashReporter, lifecycle, localStore, session });
  const callFunction = createFunctionCaller(firebase.functions, connectivity);

  connectivity.onResume(() => void queryStore.queryClient.refetchQueries({ type: 'active', stale: true }));
  lifecycle.onDispose(() => queryStore.queryClient.clear());

  return { ...adapters, callFunction, connectivity, lifecycle, localStore, queryStore, session, writeQueues };
}
