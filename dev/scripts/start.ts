import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { DEV_PORTS, getDevOrigin, LOOPBACK_HOST } from '../environment';
import { getEmulatorAdmin } from '../seed/emulatorAdmin';
import { seedSamplePosts } from '../seed/seedSamplePosts';
import { TEST_LOGINS } from '../testLogins';
import { runForegroundProcess } from './childProcesses';
import { EXPO_CLI_PATH, EXPO_VARIABLES } from './expoCli';
import { assertPortsAvailable } from './prerequisites';
import { runScript } from './runScript';
import { startBackend } from './startBackend';
import { PREVIEW_URL, startPreview } from './startPreview';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const address =
    process.env.FANTAIL_DEV_HOST ??
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address)
    throw new Error(
      '--lan needs a network interface with an IPv4 address. Connect to a network or set FANTAIL_DEV_HOST.',
    );
  return address;
}

function printSignInLink(outputLine: string, host: string): void {
  const [, email, link] = /To sign in as (\S+), follow this link: (\S+)/.exec(outputLine) ?? [];
  if (link) console.log(`\nSign-in link for ${email}:\n${link.replace(LOOPBACK_HOST, host)}\n`);
}

function printAddresses(host: string): void {
  console.log(`
Fantail is running. Ctrl+C stops everything.

  Phone (Metro)     exp://${host}:${DEV_PORTS.metro}
  Browser preview   ${PREVIEW_URL}/phone.html
  Auth emulator     ${getDevOrigin('auth', host)}
  Firestore         ${getDevOrigin('firestore', host)}
  Functions         ${getDevOrigin('functions', host)}
  Media server      ${getDevOrigin('media', host)}
  Logs              .cache/logs
  Test logins       ${TEST_LOGINS.map(({ displayName, role }) => `${displayName} (${role})`).join(', ')}
`);
}

runScript(async (onExit) => {
  const { values: flags } = parseArgs({
    options: { lan: { type: 'boolean' }, 'dev-client': { type: 'boolean' } },
  });
  const lanAddress = flags.lan ? findLanAddress() : undefined;
  const host = lanAddress ?? LOOPBACK_HOST;

  await assertPortsAvailable({ Metro: DEV_PORTS.metro, 'browser preview': DEV_PORTS.preview });
  await startBackend(onExit, {
    lanAddress,
    shouldWatch: true,
    onEmulatorOutput: (line) => printSignInLink(line, host),
  });
  await Promise.all([seedSamplePosts(getEmulatorAdmin()), startPreview(onExit)]);
  printAddresses(host);

  const expoFlags = [flags.lan ? '--lan' : '--localhost', flags['dev-client'] ? '--dev-client' : '--go'];
  return runForegroundProcess(
    process.execPath,
    [EXPO_CLI_PATH, 'start', 'dev', `--port=${DEV_PORTS.metro}`, ...expoFlags],
    onExit,
    {
      env: { ...process.env, ...EXPO_VARIABLES, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
  );
});
