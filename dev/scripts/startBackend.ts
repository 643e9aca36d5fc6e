import { context as createBuildContext } from 'esbuild';
import { rmSync, writeFileSync } from 'node:fs';
import firebaseConfig from '../../firebase.dev.json';
import { copyPageAssets, getFunctionsBuildOptions } from '../../tools/functionsBuild';
import { DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from '../environment';
import { startMediaServer } from '../media/startMediaServer';
import { seedEmulators } from '../seed/seedEmulators';
import { startBackgroundProcess } from './childProcesses';
import { isServerRunning } from './isServerRunning';
import { assertEmulatorToolsInstalled, assertPortsAvailable } from './prerequisites';
import type { CleanupRegistrar } from './runScript';

const FUNCTIONS_OUTPUT_DIRECTORY = 'dev/functions/lib';
const LAN_CONFIG_PATH = 'firebase.lan.json';
const ALL_INTERFACES_HOST = '0.0.0.0';

interface BackendOptions {
  /** This machine's address on the local network. When omitted, every server binds loopback only. */
  lanAddress?: string;
  /** Rebuilds the functions when their source changes. */
  shouldWatch?: boolean;
  onEmulatorOutput?: (line: string) => void;
}

function getBackendPorts(): Record<string, number> {
  const { auth, firestore, functions, hub, logging, eventarc, tasks } = firebaseConfig.emulators;
  return {
    'Auth emulator': auth.port,
    'Firestore emulator': firestore.port,
    'Functions emulator': functions.port,
    'emulator hub': hub.port,
    'Logging emulator': logging.port,
    'Eventarc emulator': eventarc.port,
    'Tasks emulator': tasks.port,
    'Firestore WebSocket': firestore.websocketPort,
    'media server': DEV_PORTS.media,
  };
}

/** The Firebase CLI reads hosts only from a configuration file, which must be in the repository root. */
function writeLanConfig(onExit: CleanupRegistrar): string {
  const config = structuredClone(firebaseConfig);
  for (const name of ['auth', 'firestore', 'functions'] as const)
    config.emulators[name].host = ALL_INTERFACES_HOST;
  writeFileSync(LAN_CONFIG_PATH, JSON.stringify(config));
  onExit(() => rmSync(LAN_CONFIG_PATH));
  return LAN_CONFIG_PATH;
}

async function buildFunctions(shouldWatch: boolean, onExit: CleanupRegistrar): Promise<void> {
  copyPageAssets(FUNCTIONS_OUTPUT_DIRECTORY);
  const buildContext = await createBuildContext(
    getFunctionsBuildOptions('dev/functions/index.ts', FUNCTIONS_OUTPUT_DIRECTORY),
  );
  onExit(() => buildContext.dispose());
  await buildContext.rebuild();
  if (shouldWatch) await buildContext.watch();
}

/** Starts the Auth, Firestore and Functions emulators and the media server, and seeds the guide and test logins. */
export async function startBackend(onExit: CleanupRegistrar, options: BackendOptions = {}): Promise<void> {
  const { lanAddress, shouldWatch = false, onEmulatorOutput } = options;
  assertEmulatorToolsInstalled();
  await assertPortsAvailable(getBackendPorts());

  console.log('Starting the Firebase emulators…');
  await buildFunctions(shouldWatch, onExit);
  const mediaServer = await startMediaServer(
    lanAddress ? ALL_INTERFACES_HOST : LOOPBACK_HOST,
    DEV_PORTS.media,
  );
  onExit(() => mediaServer.close());

  const configPath = lanAddress ? writeLanConfig(onExit) : 'firebase.dev.json';
  await startBackgroundProcess(
    {
      name: 'emulators',
      command: 'firebase',
      commandArguments: [
        'emulators:start',
        `--config=${configPath}`,
        `--project=${DEV_PROJECT_ID}`,
        '--only=auth,firestore,functions',
      ],
      environment: { FANTAIL_DEV_HOST: lanAddress ?? LOOPBACK_HOST, FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
      readyPattern: /All emulators ready/,
      onOutputLine: onEmulatorOutput,
    },
    onExit,
  );
  await seedEmulators();
}

/** Uses the backend of a running `npm run dev`, or starts one. */
export async function ensureBackend(onExit: CleanupRegistrar): Promise<void> {
  const hubUrl = `http://${LOOPBACK_HOST}:${firebaseConfig.emulators.hub.port}/emulators`;
  if (await isServerRunning(hubUrl)) console.log('Using the running Firebase emulators.');
  else await startBackend(onExit);
}
