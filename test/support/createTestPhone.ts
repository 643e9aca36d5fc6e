import { deleteApp } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { createDevAppConfig } from '../../dev/createDevAppConfig';
import { createEmulatorClient } from '../../dev/createEmulatorClient';
import { DEV_PORTS, LOOPBACK_HOST } from '../../dev/environment';
import { createFakeIdentityProviders } from '../../dev/fakes/createFakeIdentityProviders';
import type { TestLogin } from '../../dev/testLogins';
import type { AppConfig } from '../../src/config/AppConfig';
import { createAuthPersistence } from '../../src/services/auth/createAuthPersistence';
import { createServices, type Services } from '../../src/services/createServices';
import { createInMemoryStorage } from './createInMemoryStorage';
import { createFakeDeviceAdapters } from './device/createFakeDeviceAdapters';
import { removeListeners } from './listenSessions';
import { startTcpProxy } from './startTcpProxy';
import { waitUntil } from './waitUntil';

/** Only in the "offline" mode does the system report that there is no connection. */
const NETWORK_MODES = {
  online: { isConnected: true, proxyMode: 'forward' },
  offline: { isConnected: false, proxyMode: 'reset' },
  unreachable: { isConnected: true, proxyMode: 'reset' },
  stalled: { isConnected: true, proxyMode: 'stall' },
  unacknowledged: { isConnected: true, proxyMode: 'dropResponses' },
} as const;

export interface TestPhoneOptions {
  /** Signs this user in. */
  user?: TestLogin;
  networkMode?: keyof typeof NETWORK_MODES;
  projectId?: string;
  config?: Partial<AppConfig>;
  /** When false, synchronization starts only after the app renders, as on a phone. */
  shouldCompleteLaunch?: boolean;
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

const activePhones = new Set<{ dispose(): Promise<void> }>();
afterEach(() => Promise.all([...activePhones].map((phone) => phone.dispose())));

// Firestore logs every cut connection and denied write, which these tests cause on purpose.
setLogLevel('silent');

/** Starts the app's services on a simulated phone that has its own storage, files and network connection. */
export async function createTestPhone({
  user,
  networkMode = 'online',
  projectId,
  config,
  shouldCompleteLaunch = true,
}: TestPhoneOptions = {}) {
  const proxies = {
    auth: await startTcpProxy(DEV_PORTS.auth),
    firestore: await startTcpProxy(DEV_PORTS.firestore),
    functions: await startTcpProxy(DEV_PORTS.functions),
  };
  const ports = {
    auth: proxies.auth.port,
    firestore: proxies.firestore.port,
    functions: proxies.functions.port,
  };
  const appName = randomUUID();
  const storage = createInMemoryStorage();
  const device = createFakeDeviceAdapters();
  const crashReporter = { recordError: jest.fn() };
  const selectLogin = jest.fn(async () => user ?? null);
  let currentNetworkMode = networkMode;

  function startServices(): Services {
    const persistence = createAuthPersistence(storage, crashReporter);
    const services = createServices({
      config: { ...createDevAppConfig(LOOPBACK_HOST), ...config },
      crashReporter,
      createFirebaseClient: () =>
        createEmulatorClient({ host: LOOPBACK_HOST, persistence, ports, appName, projectId }),
      device,
      identityProviders: createFakeIdentityProviders(selectLogin),
      storage,
    });
    if (shouldCompleteLaunch) services.lifecycle.completeLaunch();
    return services;
  }

  async function stopServices() {
    phone.services.lifecycle.dispose();
    // deleteApp() waits for the auth restore, which does not end while its connection is stalled.
    Object.values(proxies).forEach((proxy) => proxy.setMode('reset'));
    await deleteApp(phone.services.firebase.auth.app);
    await removeListeners(ports.firestore);
  }

  function setNetworkMode(mode: keyof typeof NETWORK_MODES) {
    currentNetworkMode = mode;
    Object.values(proxies).forEach((proxy) => proxy.setMode(NETWORK_MODES[mode].proxyMode));
    device.network.setConnected(NETWORK_MODES[mode].isConnected);
  }

  if (!user) setNetworkMode(networkMode);
  const phone = {
    services: startServices(),
    crashReporter,
    device,
    storage,
    /** The mock behind the Apple and Google account choosers. */
    selectLogin,
    setNetworkMode,
    async signIn(login: TestLogin) {
      selectLogin.mockResolvedValue(login);
      await phone.services.accounts.signInWithProvider(phone.services.identityProviders.google);
      await waitUntil(() => expect(phone.services.session.store.getState().authenticatedUid).toBe(login.uid));
    },
    /** Discards everything in memory, as when the system kills the app. Storage and files remain. */
    async restartServices() {
      await stopServices();
      setNetworkMode(currentNetworkMode);
      phone.services = startServices();
    },
    waitUntilSynced: () =>
      waitUntil(() => expect(phone.services.writeQueues.store.getState().changes).toEqual([]), 60_000),
    async dispose() {
      activePhones.delete(phone);
      await stopServices();
      Object.values(proxies).forEach((proxy) => proxy.close());
    },
  };
  activePhones.add(phone);

  if (user) await phone.signIn(user);
  setNetworkMode(networkMode);
  return phone;
}
